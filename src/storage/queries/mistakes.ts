import type { QuestionType, QuizAnswer } from '../../domain/round';
import type { Mistake } from '../ProgressRepository';
import type { SqlDatabase } from '../SqlDatabase';

type MistakeRow = {
  id: string;
  sequence: number;
  poem_id: string;
  type: QuestionType;
  prompt: string;
  prompt_pinyin: string;
  chosen: string;
  chosen_pinyin: string;
  correct: string;
  correct_pinyin: string;
};

export async function loadMistakes(
  database: SqlDatabase,
  limit: number,
  beforeSequence = Number.MAX_SAFE_INTEGER,
): Promise<Mistake[]> {
  const rows = await database.getAllAsync<MistakeRow>(
    'SELECT * FROM mistake WHERE cleared = 0 AND sequence < ? ORDER BY sequence DESC LIMIT ?',
    [beforeSequence, limit],
  );
  return rows.map((row) => ({
    id: row.id,
    sequence: row.sequence,
    poemId: row.poem_id,
    type: row.type,
    prompt: { text: row.prompt, pinyin: row.prompt_pinyin },
    chosen: { text: row.chosen, pinyin: row.chosen_pinyin },
    correct: { text: row.correct, pinyin: row.correct_pinyin },
  }));
}

/** An answer has at most one mistake, so the mistake reuses its UUID. */
export async function insertMistake(database: SqlDatabase, answer: QuizAnswer): Promise<void> {
  const { poemId, type, prompt, correct } = answer.question;
  await database.runAsync(
    `INSERT INTO mistake (
       id, answer_id, poem_id, type, prompt, prompt_pinyin,
       chosen, chosen_pinyin, correct, correct_pinyin, created_at
     ) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      answer.id,
      answer.id,
      poemId,
      type,
      prompt.text,
      prompt.pinyin,
      answer.chosen.text,
      answer.chosen.pinyin,
      correct.text,
      correct.pinyin,
      answer.answeredAt,
    ],
  );
}

export async function clearMistake(database: SqlDatabase, mistakeId: string): Promise<void> {
  await database.runAsync('UPDATE mistake SET cleared = 1 WHERE id = ?', [mistakeId]);
}
