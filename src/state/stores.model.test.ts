import * as fastCheck from 'fast-check';
import { createTestDevice } from '../../test/support/createTestDevice';
import { collection, getPoemsByLevel } from '../content/collection';
import { LEVELS } from '../content/types';
import { getRandomInteger, selectRandomItem } from '../domain/random';
import { createQuestions } from '../features/quiz/questions';
import { ignoreFailure } from '../services/ignoreFailure';
import { createStores } from './stores';

// Runs random sequences of user actions and faults against the stores and the real SQL.

async function startApp(system) {
  system.stores = createStores(system.device);
  await system.stores.progress.getState().loadProgress();
}

/** Shows the next question, of a new round if necessary, and taps an option `tapCount` times. */
async function tapOption(system, isCorrect, tapCount) {
  const { getState } = system.stores.round;
  if (getState().round?.state !== 'in_progress') {
    const { level } = system.stores.progress.getState();
    const questions = createQuestions('mixed', getPoemsByLevel(level), system.device.random);
    await getState().startRound({ mode: 'mixed', level, questions });
  }
  getState().showNextQuestion();

  const { options, correct } = getState().round.questions[getState().round.questionIndex];
  const chosen = options.find((option) => (option === correct) === isCorrect);
  await Promise.all(Array.from({ length: tapCount }, () => getState().chooseOption(chosen)));
  system.expectedIsCorrectValues.push(isCorrect);
}

function loadIsCorrectValues({ device }) {
  return device.database
    .selectRows('SELECT is_correct FROM quiz_answer ORDER BY rowid')
    .map((row) => row.is_correct === 1);
}

const ACTIONS = {
  chooseCorrect: (system) => tapOption(system, true, 1),
  chooseIncorrect: (system) => tapOption(system, false, 1),
  doubleTap: (system) => tapOption(system, true, 2),
  leaveRound: ({ stores }) => stores.round.getState().round && stores.round.getState().leaveRound(),
  async restartApp(system) {
    // Answers that were reported as unsaved end with the process.
    if (system.stores.progress.getState().hasUnsavedChanges)
      system.expectedIsCorrectValues = loadIsCorrectValues(system);
    await startApp(system);
  },
  changeLevel: ({ stores, device }) =>
    ignoreFailure(() =>
      stores.progress.getState().changeLevel(selectRandomItem(LEVELS, device.random)),
    ),
  resetProgress: (system) =>
    ignoreFailure(async () => {
      // Settings can be reached only after leaving the round.
      await ACTIONS.leaveRound(system);
      await system.stores.progress.getState().resetProgress();
      system.expectedIsCorrectValues = [];
    }),
  changeClock({ device }) {
    const date = new Date(getRandomInteger(2020, 2035, device.random), 0);
    device.clock.now = () => date;
  },
  toggleWriteFailure({ device }) {
    device.faults.write = !device.faults.write;
  },
  failOneStatement({ device }) {
    let remainingCount = getRandomInteger(0, 12, device.random);
    device.database.onStatement = (source) => {
      // This PRAGMA does no I/O, so a disk failure cannot affect it.
      if (source.startsWith('PRAGMA foreign_keys')) return;
      if (remainingCount-- === 0) throw new Error('Simulated disk failure');
    };
  },
};

const actionName = fastCheck.oneof(
  {
    weight: 75,
    arbitrary: fastCheck.constantFrom('chooseCorrect', 'chooseIncorrect', 'doubleTap'),
  },
  {
    weight: 12,
    arbitrary: fastCheck.constantFrom('leaveRound', 'restartApp', 'changeLevel', 'changeClock'),
  },
  { weight: 12, arbitrary: fastCheck.constantFrom('toggleWriteFailure', 'failOneStatement') },
  { weight: 1, arbitrary: fastCheck.constant('resetProgress') },
);

function checkAfterEveryAction(checkInvariant) {
  const actionNames = fastCheck.array(actionName, { maxLength: 200, size: 'max' });
  const property = fastCheck.asyncProperty(actionNames, async (names) => {
    const system = { device: await createTestDevice(), expectedIsCorrectValues: [] };
    await startApp(system);
    for (const name of names) {
      await ACTIONS[name](system);
      checkInvariant(system, system.device.database);
    }
  });
  return fastCheck.assert(property, { seed: 1, numRuns: 20 });
}

it('stores each answer once, and all of them unless a save error is shown', () =>
  checkAfterEveryAction((system) => {
    const isCorrectValues = loadIsCorrectValues(system);
    const expectedCount = system.stores.progress.getState().hasUnsavedChanges
      ? isCorrectValues.length
      : Infinity;
    expect(isCorrectValues).toEqual(system.expectedIsCorrectValues.slice(0, expectedCount));
  }));

it('keeps the counter equal to the number of correct answers', () =>
  checkAfterEveryAction((system, { selectRows }) => {
    expect(selectRows('SELECT value FROM counter').at(0)?.value ?? 0).toBe(
      loadIsCorrectValues(system).filter(Boolean).length,
    );
  }));

it('keeps one sticker per five correct answers, in order', () =>
  checkAfterEveryAction((system, { selectRows }) => {
    const expectedCount = Math.floor(loadIsCorrectValues(system).filter(Boolean).length / 5);
    const expectedRows = collection.stickers
      .slice(0, expectedCount)
      .map(({ id }) => ({ sticker_id: id }));
    expect(selectRows('SELECT sticker_id FROM sticker_award ORDER BY rowid')).toEqual(expectedRows);
  }));

it('keeps one mistake per incorrect answer, in order', () =>
  checkAfterEveryAction((_, { selectRows }) => {
    expect(selectRows('SELECT answer_id AS id FROM mistake ORDER BY sequence')).toEqual(
      selectRows('SELECT id FROM quiz_answer WHERE NOT is_correct ORDER BY rowid'),
    );
  }));

it('keeps the inputs of accuracy equal to the stored answers', () =>
  checkAfterEveryAction((_, { selectRows }) => {
    const inconsistentRounds = selectRows(`
      SELECT quiz_round.id FROM quiz_round LEFT JOIN quiz_answer ON round_id = quiz_round.id
      GROUP BY quiz_round.id
      HAVING correct_count != TOTAL(is_correct) OR (state = 'finished') != (COUNT(is_correct) = 8)
    `);
    expect(inconsistentRounds).toEqual([]);
  }));
