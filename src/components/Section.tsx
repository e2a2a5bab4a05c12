import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { themeColors } from '../theme/colors';
import { AppText } from './AppText';

type Props = { title: string; children: ReactNode };

export function Section({ title, children }: Props): ReactElement {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="caption" color={themeColors.mutedText}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8, marginBottom: 4 },
});
