import type { ProgressRepository } from '../../src/storage/ProgressRepository';

/** Read on every call, so that a caller can turn a failure on and off. */
type RepositoryFaults = { read: boolean; write: boolean };

/** Wraps `repository` so that its reads or writes reject while `faults` says so. */
export function createFaultyRepository(
  repository: ProgressRepository,
  faults: RepositoryFaults,
): ProgressRepository {
  function addFault<Arguments extends unknown[], Result>(
    kind: keyof RepositoryFaults,
    method: (...methodArguments: Arguments) => Promise<Result>,
  ): (...methodArguments: Arguments) => Promise<Result> {
    return async (...methodArguments) => {
      if (faults[kind]) throw new Error(`Simulated ${kind} failure`);
      return method(...methodArguments);
    };
  }

  return {
    loadProgress: addFault('read', repository.loadProgress),
    loadFinishedRoundTotals: addFault('read', repository.loadFinishedRoundTotals),
    loadMistakes: addFault('read', repository.loadMistakes),
    saveLevel: addFault('write', repository.saveLevel),
    saveReadMark: addFault('write', repository.saveReadMark),
    saveRound: addFault('write', repository.saveRound),
    savePractice: addFault('write', repository.savePractice),
    saveReport: addFault('write', repository.saveReport),
    abandonRoundsInProgress: addFault('write', repository.abandonRoundsInProgress),
    clearMistake: addFault('write', repository.clearMistake),
    resetProgress: addFault('write', repository.resetProgress),
  };
}
