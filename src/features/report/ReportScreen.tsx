import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import { useRef, useState, type ReactElement } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
  type ScrollView,
} from 'react-native';
import { AppText } from '../../components/AppText';
import { ActionButton } from '../../components/controls/ActionButton';
import { RadioButtons } from '../../components/controls/RadioButtons';
import { ConfirmationDialog } from '../../components/dialogs/ConfirmationDialog';
import { ScreenContainer } from '../../components/layout/ScreenContainer';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { Section } from '../../components/Section';
import { REPORT_CATEGORIES, validateReportText, type ReportCategory } from '../../domain/report';
import type { ScreenProps } from '../../navigation/types';
import { useStrings } from '../../services/ServicesContext';
import { themeColors } from '../../theme/colors';
import { ReportTextField } from './ReportTextField';
import { SubmissionOutcome } from './SubmissionOutcome';
import { useReportSubmission } from './useReportSubmission';

export function ReportScreen({ navigation }: ScreenProps<'Report'>): ReactElement {
  const { report } = useStrings();
  const { submission, submitReport } = useReportSubmission();
  const [category, setCategory] = useState<ReportCategory>('content_error');
  const [text, setText] = useState('');
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const scrollViewRef = useRef<ScrollView>(null);

  const validity = validateReportText(text);
  const isSubmitted = submission?.text === text && submission.category === category;
  const hasUnsavedText = validity !== 'blank' && !(isSubmitted && submission.isSaved);
  usePreventRemove(hasUnsavedText, ({ data }) => setBlockedAction(data.action));

  function handleSubmit(): void {
    Keyboard.dismiss();
    void submitReport(category, text);
  }

  function scrollToOutcome(): void {
    if (isSubmitted) scrollViewRef.current?.scrollToEnd();
  }

  return (
    <ScreenContainer>
      <ScreenHeader title={report.title} />
      {/* On iOS the scroll view avoids the keyboard itself and reveals the focused field. */}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={Platform.OS === 'android'}
        style={styles.form}
      >
        <ScreenScrollView
          ref={scrollViewRef}
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
          onContentSizeChange={scrollToOutcome}
        >
          <Section title={report.category}>
            <RadioButtons
              values={REPORT_CATEGORIES}
              labels={report.categories}
              selectedValue={category}
              columnCount={2}
              onSelect={setCategory}
            />
          </Section>
          <ReportTextField text={text} onChangeText={setText} />
          <ActionButton
            label={report.submit}
            icon={Send}
            variant="primary"
            isDisabled={validity !== 'valid' || submission?.mailStatus === 'checking'}
            onPress={handleSubmit}
          />
          {isSubmitted ? (
            <SubmissionOutcome submission={submission} />
          ) : (
            <AppText variant="caption" color={themeColors.pinyin}>
              {report.hint}
            </AppText>
          )}
        </ScreenScrollView>
      </KeyboardAvoidingView>
      {blockedAction && (
        <ConfirmationDialog
          labels={report.discardDialog}
          onConfirm={() => navigation.dispatch(blockedAction)}
          onCancel={() => setBlockedAction(null)}
        />
      )}
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1 },
});
