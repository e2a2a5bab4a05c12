import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useResponsiveMetrics } from '../../theme/responsiveMetrics';

/** Keeps buttons from stretching across a tablet. */
const MAX_WIDTH = 560;

type Props = { children: ReactNode };

export function ScreenFooter({ children }: Props): ReactElement {
  const { bottomInset, contentWidth } = useResponsiveMetrics();
  return (
    <View
      testID="screen-footer"
      style={[styles.footer, { paddingBottom: bottomInset, width: contentWidth }]}
    >
      {children}
    </View>
  );
}

export function ButtonRow({ children }: Props): ReactElement {
  return <View style={styles.buttonRow}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: { alignSelf: 'center', maxWidth: MAX_WIDTH, paddingTop: 6, gap: 8 },
  buttonRow: { flexDirection: 'row', gap: 12 },
});
