import type { ReactElement, ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useResponsiveMetrics } from '../theme/responsiveMetrics';
import { AppText } from './AppText';
import { ScreenScrollView } from './layout/ScreenScrollView';

const MAX_ILLUSTRATION_WIDTH = 440;
const ILLUSTRATION_ASPECT_RATIO = 4 / 3;

type Props = { illustration: number; title: string; children: ReactNode };

/** Fills a screen that has no content. `children` offer the next action. */
export function IllustratedMessage({ illustration, title, children }: Props): ReactElement {
  const { contentWidth } = useResponsiveMetrics();
  const width = Math.min(contentWidth, MAX_ILLUSTRATION_WIDTH);

  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      <Image
        aria-hidden
        source={illustration}
        style={{ width, height: width / ILLUSTRATION_ASPECT_RATIO }}
      />
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
  actions: { minWidth: 220, gap: 20, marginTop: 6, marginBottom: 56 },
});
