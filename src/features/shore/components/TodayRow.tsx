import Repeat from 'lucide-react-native/icons/repeat';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { PressableCard } from '../../../components/controls/PressableCard';
import { getPoem, getUniqueTitle } from '../../../content/collection';
import { useStrings } from '../../../services/ServicesContext';
import { useProgressStore } from '../../../state/stores';
import { useToday } from '../../../state/useToday';
import { themeColors } from '../../../theme/colors';
import { borderRadii, touchTargetSizes } from '../../../theme/tokens';
import { sceneColors } from '../scene/scenePalette';
import { getMotif } from '../tile/motifs/getMotif';
import { TileMotif } from '../tile/TileMotif';
import { getTodayTasks, type TodayTask } from '../todayTasks';
import { useShoreLayout } from '../useShoreLayout';

const TASK_ICONS = { learning: Sprout, review: Repeat };
const MOTIF_WIDTH = 54;

type Props = { onTaskPress(task: TodayTask): void };

export function TodayRow({ onTaskPress }: Props): ReactElement | null {
  const { shore } = useStrings();
  const { gridInset } = useShoreLayout();
  const recitations = useProgressStore((state) => state.recitations);
  const tasks = getTodayTasks([...recitations.values()], useToday());
  if (tasks.length === 0) return null;

  return (
    <View>
      <View style={[styles.heading, { marginLeft: gridInset }]}>
        <AppText role="heading" variant="label" color={themeColors.inverseText}>
          {shore.today}
        </AppText>
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[styles.tasks, { paddingHorizontal: gridInset }]}
      >
        {tasks.map((task) => {
          const Icon = TASK_ICONS[task.kind];
          const poem = getPoem(task.poemId);
          const title = getUniqueTitle(poem);
          return (
            <PressableCard
              key={task.poemId}
              testID="today-task"
              aria-label={`${shore[task.kind]}: ${title}`}
              onPress={() => onTaskPress(task)}
              style={styles.task}
            >
              <TileMotif motif={getMotif(poem.backdropId)} width={MOTIF_WIDTH} />
              <View>
                <AppText variant="label" isInFixedArea>
                  {title}
                </AppText>
                <View style={styles.kind}>
                  <Icon size={17} color={themeColors.primary} />
                  <AppText variant="footnote" isInFixedArea color={themeColors.mutedText}>
                    {shore[task.kind]}
                  </AppText>
                </View>
              </View>
            </PressableCard>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  // The fill keeps the heading legible while it scrolls over the mist and the boat.
  heading: {
    alignSelf: 'flex-start',
    paddingHorizontal: 4,
    borderRadius: borderRadii.card,
    backgroundColor: sceneColors.bank,
    boxShadow: `0px 0px 12px 8px ${sceneColors.bank}`,
  },
  kind: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  tasks: { gap: 10, paddingTop: 6, paddingBottom: 12 },
  task: {
    minHeight: touchTargetSizes.primary,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 5,
    paddingLeft: 8,
    paddingRight: 12,
    backgroundColor: themeColors.highlightFill,
  },
});
