import type { ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { useResponsiveMetrics } from '../../theme/responsiveMetrics';

type Props = ScrollViewProps & {
  ref?: Ref<ScrollView>;
  /** A footer keeps content clear of the home bar. Without one, this view does. */
  isAboveFooter?: boolean;
};

export function ScreenScrollView({
  isAboveFooter = false,
  contentContainerStyle,
  ...scrollViewProps
}: Props): ReactElement {
  const { contentInset, bottomInset } = useResponsiveMetrics();
  const padding = {
    paddingHorizontal: contentInset,
    paddingBottom: isAboveFooter ? 6 : bottomInset + 8,
  };

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, padding, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: 4, gap: 14 },
});
