import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../services/ServicesContext';
import { touchTargetSizes } from '../../theme/tokens';
import { useResponsiveMetrics } from '../../theme/responsiveMetrics';
import { AppText } from '../AppText';
import { IconButton } from '../controls/IconButton';

const BOTTOM_PADDING = 8;
/** Excludes `topInset`. */
export const HEADER_HEIGHT = touchTargetSizes.minimum + BOTTOM_PADDING;

type Props = {
  title?: string;
  backLabel?: string;
  backIcon?: LucideIcon;
  /** Aligned to the end of the header. */
  children?: ReactNode;
};

export function ScreenHeader({
  title,
  backLabel,
  backIcon = ChevronLeft,
  children,
}: Props): ReactElement {
  const strings = useStrings();
  const navigation = useNavigation();
  const { topInset, contentInset } = useResponsiveMetrics();

  return (
    <View
      testID="screen-header"
      style={[styles.header, { paddingTop: topInset, paddingHorizontal: contentInset }]}
    >
      <IconButton
        label={backLabel ?? strings.common.back}
        icon={backIcon}
        isCompact
        onPress={navigation.goBack}
      />
      {title !== undefined && (
        <AppText role="heading" variant="title" isCentered isInFixedArea style={styles.flexible}>
          {title}
        </AppText>
      )}
      <View style={[styles.accessories, title === undefined && styles.flexible]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingBottom: BOTTOM_PADDING },
  flexible: { flex: 1 },
  accessories: {
    minWidth: touchTargetSizes.minimum,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
  },
});
