import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { themeColors } from '../../theme/colors';
import { useResponsiveMetrics } from '../../theme/responsiveMetrics';
import { OutlinedCard } from '../OutlinedCard';

type Props = { children: ReactNode; onDismiss(): void };

/** A modal card, visible while mounted. Android's back button calls `onDismiss`. */
export function Dialog({ children, onDismiss }: Props): ReactElement {
  const { topInset, bottomInset } = useResponsiveMetrics();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onDismiss}
    >
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.scrim}
        contentContainerStyle={[
          styles.content,
          { paddingTop: topInset, paddingBottom: bottomInset },
        ]}
      >
        {/* View flattening would detach the children from the escape handler. */}
        <OutlinedCard collapsable={false} onAccessibilityEscape={onDismiss} style={styles.card}>
          {children}
        </OutlinedCard>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: themeColors.scrim },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 16 },
  card: { width: '100%', maxWidth: 420, padding: 16, gap: 12 },
});
