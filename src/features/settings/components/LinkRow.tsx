import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { TapTarget } from '../../../components/controls/TapTarget';
import { themeColors } from '../../../theme/colors';
import { borderRadii, touchTargetSizes } from '../../../theme/tokens';

type Props = {
  label: string;
  icon: LucideIcon;
  detail?: string;
  /** The first row of a card has no divider above it. */
  isFirst?: boolean;
  onPress(): void;
};

export function LinkRow({
  label,
  icon: Icon,
  detail,
  isFirst = false,
  onPress,
}: Props): ReactElement {
  return (
    <TapTarget
      aria-label={detail ? `${label}, ${detail}` : label}
      onPress={onPress}
      style={({ pressed }) => [styles.row, !isFirst && styles.divided, pressed && styles.pressed]}
    >
      <Icon size={22} color={themeColors.secondary} />
      <View style={styles.texts}>
        <AppText>{label}</AppText>
        {detail && (
          <AppText variant="caption" color={themeColors.mutedText}>
            {detail}
          </AppText>
        )}
      </View>
      <ChevronRight size={20} color={themeColors.mutedText} />
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: touchTargetSizes.primary,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  divided: { borderTopWidth: 1, borderTopColor: themeColors.divider },
  pressed: { borderRadius: borderRadii.small, backgroundColor: themeColors.pressed },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
