import { QUESTIONS_PER_ROUND } from '../../domain/round';
import type { FinishedRoundTotals } from '../../storage/ProgressRepository';

/** Returns a whole percentage, with an exact half rounded up, or a dash without a finished round. */
export function formatAccuracy({ roundCount, correctCount }: FinishedRoundTotals): string {
  if (roundCount === 0) return '—';
  // Multiplying first keeps an exact half exact in floating point.
  return `${Math.round((100 * correctCount) / (roundCount * QUESTIONS_PER_ROUND))}%`;
}
