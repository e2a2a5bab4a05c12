import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import fontLicense from '../../../assets/fonts/license.json';
import { AppText } from '../../components/AppText';
import { ScreenContainer } from '../../components/layout/ScreenContainer';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { OutlinedCard } from '../../components/OutlinedCard';
import { useStrings } from '../../services/ServicesContext';
import { themeColors } from '../../theme/colors';

export function PrivacyPolicyScreen(): ReactElement {
  const { documents } = useStrings();
  return <DocumentPage {...documents.privacy} />;
}

export function SourcesScreen(): ReactElement {
  const { documents } = useStrings();
  return (
    <DocumentPage {...documents.sources}>
      <AppText variant="footnote" color={themeColors.mutedText} accessibilityLanguage="en">
        {fontLicense.text}
      </AppText>
    </DocumentPage>
  );
}

type Props = {
  title: string;
  summary: string;
  sections: { heading: string; body: string }[];
  children?: ReactNode;
};

function DocumentPage({ title, summary, sections, children }: Props): ReactElement {
  return (
    <ScreenContainer>
      <ScreenHeader title={title} />
      <ScreenScrollView>
        <OutlinedCard style={[styles.card, styles.summary]}>
          <AppText variant="paragraph">{summary}</AppText>
        </OutlinedCard>
        <OutlinedCard style={styles.card}>
          {sections.map(({ heading, body }) => (
            <View key={heading} style={styles.section}>
              <AppText role="heading" variant="label" color={themeColors.primary}>
                {heading}
              </AppText>
              <AppText variant="paragraph">{body}</AppText>
            </View>
          ))}
          {children}
        </OutlinedCard>
      </ScreenScrollView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  card: { padding: 16, gap: 20 },
  summary: { backgroundColor: themeColors.highlightFill },
  section: { gap: 6 },
});
