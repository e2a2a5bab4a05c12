import XMark from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ProgressSegments } from '../../../components/ProgressSegments';
import { QUESTIONS_PER_ROUND } from '../../../domain/round';
import { useStrings } from '../../../services/ServicesContext';
import { themeColors } from '../../../theme/colors';

type Props = { questionIndex: number };

export const QuizHeader = memo(function QuizHeader({ questionIndex }: Props): ReactElement {
  const strings = useStrings();

  return (
    <ScreenHeader backLabel={strings.quiz.leave} backIcon={XMark}>
      <View style={styles.progressBar}>
        <ProgressSegments
          segmentCount={QUESTIONS_PER_ROUND}
          filledCount={questionIndex}
          fillColor={themeColors.secondary}
          currentIndex={questionIndex}
        />
      </View>
      <AppText
        variant="label"
        isInFixedArea
      >{`${questionIndex + 1} / ${QUESTIONS_PER_ROUND}`}</AppText>
    </ScreenHeader>
  );
});

const styles = StyleSheet.create({
  progressBar: { flex: 1, marginLeft: 14, marginRight: 4 },
});
