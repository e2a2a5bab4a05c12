import { LinearGradient } from 'expo-linear-gradient';
import type { LucideIcon } from 'lucide-react-native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Play from 'lucide-react-native/icons/play';
import Sticker from 'lucide-react-native/icons/sticker';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ActionButton } from '../../../components/controls/ActionButton';
import { PressableCard } from '../../../components/controls/PressableCard';
import { ButtonRow, ScreenFooter } from '../../../components/layout/ScreenFooter';
import { useStrings } from '../../../services/ServicesContext';
import { applyOpacity, themeColors } from '../../../theme/colors';

const FADE_HEIGHT = 12;

type Props = { onMistakesPress(): void; onPlayPress(): void; onStickersPress(): void };

export function ShoreActions({
  onMistakesPress,
  onPlayPress,
  onStickersPress,
}: Props): ReactElement {
  const strings = useStrings();

  return (
    <View style={styles.bar}>
      <LinearGradient
        colors={[applyOpacity(themeColors.shore, 0), themeColors.shore]}
        style={styles.fade}
      />
      <ScreenFooter>
        <ButtonRow>
          <SideButton label={strings.mistakes.title} icon={NotebookPen} onPress={onMistakesPress} />
          <ActionButton
            label={strings.shore.play}
            icon={Play}
            isIconFilled
            variant="primary"
            isFlexible
            onPress={onPlayPress}
          />
          <SideButton label={strings.stickers.title} icon={Sticker} onPress={onStickersPress} />
        </ButtonRow>
      </ScreenFooter>
    </View>
  );
}

type SideButtonProps = { label: string; icon: LucideIcon; onPress(): void };

function SideButton({ label, icon: Icon, onPress }: SideButtonProps): ReactElement {
  return (
    <PressableCard aria-label={label} onPress={onPress} style={styles.sideButton}>
      <Icon size={22} color={themeColors.text} />
      <AppText variant="footnote" isInFixedArea>
        {label}
      </AppText>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: 4, backgroundColor: themeColors.shore },
  fade: {
    position: 'absolute',
    top: -FADE_HEIGHT,
    width: '100%',
    height: FADE_HEIGHT,
    pointerEvents: 'none',
  },
  sideButton: {
    minWidth: '25%',
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
  },
});
