import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBackdropLayout } from '../../components/layout/useBackdropLayout';
import { themeColors } from '../../theme/colors';
import { useResponsiveMetrics } from '../../theme/responsiveMetrics';
import { OUTLINE_WIDTH } from '../../theme/tokens';

type Props = { children: ReactNode };

/** Plain paper behind the choices. On a phone it covers the painting's whole subject, not a part. */
export function ChoicePanel({ children }: Props): ReactElement {
  const { sizeClass, buttonHeight, bottomInset } = useResponsiveMetrics();
  const { subjectHeight } = useBackdropLayout();
  const minHeight = sizeClass === 'wide' ? 0 : subjectHeight + buttonHeight + bottomInset;
  return <View style={[styles.panel, { minHeight }]}>{children}</View>;
}

const styles = StyleSheet.create({
  panel: {
    justifyContent: 'center',
    paddingTop: 4,
    borderTopWidth: OUTLINE_WIDTH,
    borderTopColor: themeColors.outline,
    backgroundColor: themeColors.page,
  },
});
