import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { themeColors } from '../../theme/colors';
import { borderRadii } from '../../theme/tokens';
import { AppText } from '../AppText';
import { useAnnouncement } from './useAnnouncement';

const TONE_COLORS = {
  neutral: { fill: themeColors.card, content: themeColors.text },
  success: { fill: themeColors.correctFill, content: themeColors.correctText },
  error: { fill: themeColors.incorrectFill, content: themeColors.incorrectText },
};

type Props = { message: string; icon: LucideIcon; tone: keyof typeof TONE_COLORS };

export function Notice({ message, icon: Icon, tone }: Props): ReactElement {
  const { fill, content } = TONE_COLORS[tone];
  useAnnouncement(message);

  return (
    <View style={[styles.notice, { backgroundColor: fill }]}>
      <Icon size={16} color={content} />
      <AppText variant="footnote" color={content} isInFixedArea style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignSelf: 'center',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: borderRadii.card,
  },
  message: { flexShrink: 1 },
});
