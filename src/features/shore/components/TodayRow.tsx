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
import { touchTargetSizes } from '../../../theme/tokens';
import { getTodayTasks, type TodayTask } from '../todayTasks';
import { useShoreLayout } from '../useShoreLayout';

const TASK_ICONS = { learning: Sprout, review: Repeat };

type Props = { onTaskPress(task: TodayTask): void };

export function TodayRow({ onTaskPress }: Props): ReactElement | null {
  const { shore } = useStrings();
  const { gridInset } = useShoreLayout();
  const recitations = useProgressStore((state) => state.recitations);
  const tasks = getTodayTasks([...recitations.values()], useToday());
  if (tasks.length === 0) return null;

  return (
    <View>
      <AppText role="heading" color={themeColors.inverseText} style={{ marginLeft: gridInset }}>
        {shore.today}
      </AppText>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[styles.tasks, { paddingHorizontal: gridInset }]}
      >
        {tasks.map((task) => {
          const Icon = TASK_ICONS[task.kind];
          const title = getUniqueTitle(getPoem(task.poemId));
          return (
            <PressableCard
              key={task.poemId}
              testID="today-task"
              aria-label={`${shore[task.kind]}: ${title}`}
              onPress={() => onTaskPress(task)}
              style={styles.task}
            >
              <Icon size={24} color={themeColors.primary} />
              <View>
                <AppText variant="label">{title}</AppText>
                <AppText variant="footnote" color={themeColors.mutedText}>
                  {shore[task.kind]}
                </AppText>
              </View>
            </PressableCard>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  tasks: { gap: 10, paddingTop: 6, paddingBottom: 16 },
  task: {
    minHeight: touchTargetSizes.primary,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    backgroundColor: themeColors.highlightFill,
  },
});
