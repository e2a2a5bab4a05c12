import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useResponsiveMetrics } from '../../theme/responsiveMetrics';

type Props = { children: ReactNode };

export function ScreenFooter({ children }: Props): ReactElement {
  const { bottomInset, contentInset } = useResponsiveMetrics();
  return (
    <View style={[styles.footer, { paddingBottom: bottomInset, paddingHorizontal: contentInset }]}>
      {children}
    </View>
  );
}

export function ButtonRow({ children }: Props): ReactElement {
  return <View style={styles.buttonRow}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: { paddingTop: 6, gap: 8 },
  buttonRow: { flexDirection: 'row', gap: 12 },
});
