import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { StatusNotices } from '../../components/notices/StatusNotices';
import { useAnnouncement } from '../../components/notices/useAnnouncement';
import { themeColors } from '../../theme/colors';
import { borderRadii } from '../../theme/tokens';

type Props = { instruction: string; isVoiceMissing?: boolean; children: ReactNode };

export function StepFooter({ instruction, isVoiceMissing, children }: Props): ReactElement {
  useAnnouncement(instruction);

  return (
    <ScreenFooter>
      <StatusNotices isVoiceMissing={isVoiceMissing} />
      <View style={styles.instruction}>
        <AppText variant="caption" color={themeColors.inverseText} isCentered isInFixedArea>
          {instruction}
        </AppText>
      </View>
      {children}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  instruction: {
    alignSelf: 'center',
    paddingHorizontal: 12,
    paddingVertical: 5,
    borderRadius: borderRadii.card,
    backgroundColor: themeColors.text,
  },
});
