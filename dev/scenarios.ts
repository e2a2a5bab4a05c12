import type { Services } from '../src/services/Services';
import { createFaultyRepository } from '../test/fakes/createFaultyRepository';
import { createMemoryRepository } from '../test/fakes/createMemoryRepository';
import { seedCompleteProgress, seedLargeHistory, seedPartialProgress } from './seededRepositories';

const SCENARIOS: Record<string, () => Promise<Partial<Services>>> = {
  fresh: async () => ({ repository: createMemoryRepository() }),
  progress: async () => ({ repository: await seedPartialProgress() }),
  complete: async () => ({ repository: await seedCompleteProgress() }),
  'large-history': async () => ({ repository: await seedLargeHistory() }),
  'write-failure': async () => ({
    repository: createFaultyRepository(await seedPartialProgress(), { read: false, write: true }),
  }),
  'read-failure': async () => ({
    repository: createFaultyRepository(await seedPartialProgress(), { read: true, write: false }),
  }),
  // The parent gate calls `random` while it renders.
  'render-error': async () => ({
    repository: await seedPartialProgress(),
    random: () => {
      throw new Error('Simulated render error');
    },
  }),
};

export function loadScenario(name: string): Promise<Partial<Services>> {
  const names = Object.keys(SCENARIOS);
  if (!names.includes(name))
    throw new Error(`scenario "${name}" is not one of: ${names.join(', ')}`);
  return SCENARIOS[name]();
}
