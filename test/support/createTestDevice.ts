import { createSeededRandom } from '../../src/domain/random';
import type { Services } from '../../src/services/Services';
import { createSqliteRepository } from '../../src/storage/createSqliteRepository';
import { createFakeMail } from '../fakes/createFakeMail';
import { createFakeSpeech } from '../fakes/createFakeSpeech';
import { createFaultyRepository } from '../fakes/createFaultyRepository';
import { openTestDatabase } from './openTestDatabase';

/** Returns the app's services on the real SQL, with the `database` and its switchable `faults`. */
export async function createTestDevice<Overrides extends Partial<Services>>(overrides?: Overrides) {
  const database = await openTestDatabase();
  const faults = { read: false, write: false };
  let idCount = 0;

  return {
    database,
    faults,
    repository: createFaultyRepository(
      createSqliteRepository(async () => database),
      faults,
    ),
    speech: createFakeSpeech(),
    mail: createFakeMail(),
    clipboard: { setStringAsync: jest.fn().mockResolvedValue(true) },
    chime: { play: jest.fn() },
    clock: { now: () => new Date() },
    random: createSeededRandom(1),
    generateId: () => `id-${++idCount}`,
    locale: 'en' as const,
    ...overrides,
  };
}
