import Info from 'lucide-react-native/icons/info';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { ScreenContainer } from '../../components/layout/ScreenContainer';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { OutlinedCard } from '../../components/OutlinedCard';
import { Section } from '../../components/Section';
import type { ScreenProps } from '../../navigation/types';
import { useStrings } from '../../services/ServicesContext';
import { LevelSection } from './components/LevelSection';
import { LinkRow } from './components/LinkRow';
import { ProgressSection } from './components/ProgressSection';
import { ResetButton } from './components/ResetButton';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { settings, documents, report } = useStrings();

  return (
    <ScreenContainer>
      <ScreenHeader title={settings.title} />
      <ScreenScrollView>
        <LevelSection />
        <ProgressSection onOpenPoemProgress={() => navigation.navigate('PoemProgress')} />
        <Section title={settings.about}>
          <OutlinedCard>
            <LinkRow
              label={documents.privacy.title}
              icon={ShieldCheck}
              isFirst
              onPress={() => navigation.navigate('PrivacyPolicy')}
            />
            <LinkRow
              label={report.title}
              icon={Mail}
              onPress={() => navigation.navigate('Report')}
            />
            <LinkRow
              label={documents.sources.title}
              icon={Info}
              onPress={() => navigation.navigate('Sources')}
            />
          </OutlinedCard>
        </Section>
        <ResetButton />
      </ScreenScrollView>
    </ScreenContainer>
  );
}
