import type { Rewards } from '../../domain/rewards';
import { countCorrectAnswers, type QuizAnswer, type QuizRound } from '../../domain/round';
import type { FinishedRoundTotals } from '../ProgressRepository';
import type { SqlDatabase } from '../SqlDatabase';
import { insertMistake } from './mistakes';
import { loadRewards, updateRewards } from './rewards';

export async function saveRound(database: SqlDatabase, round: QuizRound): Promise<Rewards> {
  await database.withTransactionAsync(async () => {
    await upsertRound(database, round);
    const storedAnswerCount = await countStoredAnswers(database, round.id);
    for (let index = storedAnswerCount; index < round.answers.length; index++) {
      const answer = round.answers[index];
      await insertAnswer(database, answer, round.id, index + 1);
      if (answer.isCorrect) await updateRewards(database, answer, round.id);
      else await insertMistake(database, answer);
    }
  });
  return loadRewards(database);
}

export async function abandonRoundsInProgress(database: SqlDatabase): Promise<void> {
  await database.execAsync(`UPDATE quiz_round SET state = 'abandoned' WHERE state = 'in_progress'`);
}

export async function loadFinishedRoundTotals(database: SqlDatabase): Promise<FinishedRoundTotals> {
  const [totals] = await database.getAllAsync<FinishedRoundTotals>(
    `SELECT COUNT(*) AS roundCount, COALESCE(SUM(correct_count), 0) AS correctCount
     FROM quiz_round WHERE state = 'finished'`,
    [],
  );
  return totals;
}

async function upsertRound(database: SqlDatabase, round: QuizRound): Promise<void> {
  const { id, mode, level, startedAt, finishedAt, answers, state } = round;
  await database.runAsync(
    `INSERT INTO quiz_round (id, mode, level, started_at, finished_at, correct_count, state)
     VALUES (?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       finished_at = excluded.finished_at,
       correct_count = excluded.correct_count,
       state = excluded.state`,
    [id, mode, level, startedAt, finishedAt, countCorrectAnswers(answers), state],
  );
}

async function countStoredAnswers(database: SqlDatabase, roundId: string): Promise<number> {
  const [{ answerCount }] = await database.getAllAsync<{ answerCount: number }>(
    'SELECT COUNT(*) AS answerCount FROM quiz_answer WHERE round_id = ?',
    [roundId],
  );
  return answerCount;
}

/** `questionNumber` starts at 1. */
async function insertAnswer(
  database: SqlDatabase,
  { id, question, chosen, isCorrect }: QuizAnswer,
  roundId: string,
  questionNumber: number,
): Promise<void> {
  await database.runAsync(
    `INSERT INTO quiz_answer
       (id, round_id, question_index, type, poem_id, prompt, options, correct, chosen, is_correct)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      id,
      roundId,
      questionNumber,
      question.type,
      question.poemId,
      question.prompt.text,
      JSON.stringify(question.options.map((option) => option.text)),
      question.correct.text,
      chosen.text,
      Number(isCorrect),
    ],
  );
}
