import { getPoemsByLevel } from '../../content/collection';
import type { QuizMode } from '../../domain/round';
import { useServices } from '../../services/ServicesContext';
import { useProgressStore, useRoundStore } from '../../state/stores';
import { createQuestions } from './questions';

/** Returns a function that starts a round at the current level. */
export function useRoundStarter(): (mode: QuizMode) => void {
  const { random } = useServices();
  const level = useProgressStore((state) => state.level);
  const startRound = useRoundStore((state) => state.startRound);

  return (mode) => {
    const questions = createQuestions(mode, getPoemsByLevel(level), random);
    void startRound({ mode, level, questions });
  };
}
