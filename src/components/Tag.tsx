import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { themeColors } from '../theme/colors';
import { borderRadii } from '../theme/tokens';
import { AppText } from './AppText';

type Props = { label: string };

export function Tag({ label }: Props): ReactElement {
  return (
    <View style={styles.tag}>
      <AppText variant="caption">{label}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'center',
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: borderRadii.small,
    backgroundColor: themeColors.tag,
  },
});
