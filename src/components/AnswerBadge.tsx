import Check from 'lucide-react-native/icons/check';
import XMark from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { themeColors } from '../theme/colors';
import { borderRadii } from '../theme/tokens';

const BADGES = {
  correct: { Icon: Check, backgroundColor: themeColors.correctOutline },
  incorrect: { Icon: XMark, backgroundColor: themeColors.incorrectOutline },
};

export type AnswerStatus = keyof typeof BADGES;

type Props = { status: AnswerStatus };

/** A tick or a cross, so that colour does not carry the status alone. */
export function AnswerBadge({ status }: Props): ReactElement {
  const { Icon, backgroundColor } = BADGES[status];
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor }]}>
      <Icon size={14} strokeWidth={3.5} color={themeColors.inverseText} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: borderRadii.pill,
  },
});
