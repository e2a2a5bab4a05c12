import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { TapTarget } from '../../../components/controls/TapTarget';
import { useStrings } from '../../../services/ServicesContext';
import { themeColors } from '../../../theme/colors';
import { borderRadii, touchTargetSizes } from '../../../theme/tokens';
import { useResponsiveMetrics } from '../../../theme/responsiveMetrics';
import { useShoreLayout } from '../useShoreLayout';

const NAME_FONT_SIZES = { compact: 37, regular: 44, wide: 56 };

type Props = { onSettingsPress(): void };

/** The app's name and the settings button, over the part of the scene that no tile covers. */
export function ShoreHeader({ onSettingsPress }: Props): ReactElement {
  const strings = useStrings();
  const { topInset, sizeClass } = useResponsiveMetrics();
  const { sceneHeight, gridInset } = useShoreLayout();

  return (
    <View
      style={[
        styles.header,
        { height: sceneHeight, paddingTop: topInset, paddingHorizontal: gridInset },
      ]}
    >
      <View accessible role="heading">
        <AppText
          allowFontScaling={false}
          color={themeColors.inverseText}
          style={{ fontSize: NAME_FONT_SIZES[sizeClass] }}
        >
          诗岸
        </AppText>
        <AppText
          variant="caption"
          allowFontScaling={false}
          color={themeColors.inverseText}
          style={styles.englishName}
        >
          Inkshore
        </AppText>
      </View>
      <TapTarget
        aria-label={strings.settings.title}
        onPress={onSettingsPress}
        style={({ pressed }) => [styles.settingsButton, pressed && styles.pressed]}
      >
        <Settings size={26} color={themeColors.inverseText} />
      </TapTarget>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between' },
  englishName: { letterSpacing: 2.5, marginLeft: 3 },
  settingsButton: {
    width: touchTargetSizes.minimum,
    height: touchTargetSizes.minimum,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: borderRadii.pill,
  },
  pressed: { backgroundColor: themeColors.secondary },
});
