import { useState, type ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { RadioButtons } from '../../../components/controls/RadioButtons';
import { SaveErrorNotice } from '../../../components/notices/SaveErrorNotice';
import { Section } from '../../../components/Section';
import { getPoemsByLevel } from '../../../content/collection';
import { LEVELS, type Level } from '../../../content/types';
import { useStrings } from '../../../services/ServicesContext';
import { useProgressStore } from '../../../state/stores';
import { themeColors } from '../../../theme/colors';

export function LevelSection(): ReactElement {
  const { settings, levels } = useStrings();
  const level = useProgressStore((state) => state.level);
  const changeLevel = useProgressStore((state) => state.changeLevel);
  const [hasSaveError, setHasSaveError] = useState(false);

  async function selectLevel(selectedLevel: Level): Promise<void> {
    try {
      await changeLevel(selectedLevel);
      setHasSaveError(false);
    } catch {
      setHasSaveError(true);
    }
  }

  return (
    <Section title={settings.level}>
      <RadioButtons
        values={LEVELS}
        labels={levels}
        selectedValue={level}
        columnCount={3}
        onSelect={selectLevel}
      />
      {hasSaveError && <SaveErrorNotice />}
      <AppText variant="caption" color={themeColors.mutedText}>
        {settings.formatLevelHint(getPoemsByLevel(level).length, settings.levelDescriptions[level])}
      </AppText>
    </Section>
  );
}
