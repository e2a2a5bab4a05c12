import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Section } from '../../components/Section';
import { countCodePoints, MAX_REPORT_LENGTH, validateReportText } from '../../domain/report';
import { useStrings } from '../../services/ServicesContext';
import { themeColors } from '../../theme/colors';
import { cardStyles } from '../../theme/tokens';
import { maxFontScales, textVariants } from '../../theme/typography';

type Props = { text: string; onChangeText(text: string): void };

export function ReportTextField({ text, onChangeText }: Props): ReactElement {
  const { report } = useStrings();
  const length = countCodePoints(text);
  const validity = validateReportText(text);
  const messages = {
    valid: '',
    blank: report.blankText,
    too_long: report.formatTooLong(length - MAX_REPORT_LENGTH),
  };
  const messageColor = validity === 'too_long' ? themeColors.incorrectText : themeColors.mutedText;

  return (
    <Section title={report.textLabel}>
      {/* No maxLength: on iOS it counts uncommitted pinyin and breaks Chinese input. */}
      <TextInput
        aria-label={report.textLabel}
        multiline
        value={text}
        onChangeText={onChangeText}
        placeholder={report.placeholder}
        placeholderTextColor={themeColors.mutedText}
        maxFontSizeMultiplier={maxFontScales.scrolling}
        style={[cardStyles.default, styles.input, validity === 'too_long' && cardStyles.incorrect]}
      />
      <View style={styles.messageRow}>
        <AppText variant="caption" color={messageColor} style={styles.message}>
          {messages[validity]}
        </AppText>
        <AppText
          variant="caption"
          color={messageColor}
        >{`${length} / ${MAX_REPORT_LENGTH}`}</AppText>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  // The field uses the system font, because the bundled subset lacks most characters.
  input: {
    ...textVariants.body,
    height: 148,
    padding: 12,
    color: themeColors.text,
    textAlignVertical: 'top',
  },
  messageRow: { flexDirection: 'row', gap: 12 },
  message: { flex: 1 },
});
