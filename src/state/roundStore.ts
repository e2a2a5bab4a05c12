import { createStore, type StoreApi } from 'zustand';
import type { SpokenPhrase } from '../content/phrase';
import {
  abandonRound,
  advanceQuestion,
  answerQuestion,
  createRound,
  type ActiveRound,
  type QuizRound,
} from '../domain/round';
import type { Services } from '../services/Services';

export type RoundState = {
  /** The latest round, kept after it ends so that Round Result can show it. */
  round: ActiveRound | null;
  startRound(fields: Pick<ActiveRound, 'mode' | 'level' | 'questions'>): Promise<void>;
  chooseOption(chosen: SpokenPhrase): Promise<void>;
  showNextQuestion(): void;
  /** Marks a round in progress as abandoned. */
  leaveRound(): Promise<void>;
};

export function createRoundStore(
  { clock, generateId }: Services,
  recordRound: (round: QuizRound) => Promise<void>,
): StoreApi<RoundState> {
  return createStore<RoundState>((set, get) => {
    /** A transition that is invalid returns the current round, which needs no write. */
    async function commitRound(round: ActiveRound): Promise<void> {
      if (round === get().round) return;
      set({ round });
      await recordRound(round);
    }

    return {
      round: null,

      startRound(fields) {
        const startedAt = clock.now().toISOString();
        return commitRound(createRound({ ...fields, id: generateId(), startedAt }));
      },

      chooseOption(chosen) {
        const answer = { id: generateId(), chosen, answeredAt: clock.now().toISOString() };
        return commitRound(answerQuestion(selectRound(get()), answer));
      },

      showNextQuestion() {
        set({ round: advanceQuestion(selectRound(get())) });
      },

      leaveRound() {
        return commitRound(abandonRound(selectRound(get())));
      },
    };
  });
}

export function selectRound({ round }: RoundState): ActiveRound {
  if (!round) throw new Error('round is null: startRound has not been called');
  return round;
}
