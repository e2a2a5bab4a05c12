import { createContext, use } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { Services } from '../services/Services';
import { createProgressStore, type ProgressState } from './progressStore';
import { createRoundStore, type RoundState } from './roundStore';
import { createVoiceStore, type VoiceState } from './voiceStore';

type Stores = {
  progress: StoreApi<ProgressState>;
  round: StoreApi<RoundState>;
  voice: StoreApi<VoiceState>;
};

export function createStores(services: Services): Stores {
  const progress = createProgressStore(services);
  return {
    progress,
    round: createRoundStore(services, progress.getState().recordRound),
    voice: createVoiceStore(services),
  };
}

export const StoresContext = createContext<Stores | null>(null);

function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores requires a StoresContext provider');
  return stores;
}

export function useProgressStore<Selection>(
  selector: (state: ProgressState) => Selection,
): Selection {
  return useStore(useStores().progress, selector);
}

export function useRoundStore<Selection>(selector: (state: RoundState) => Selection): Selection {
  return useStore(useStores().round, selector);
}

export function useVoiceStore<Selection>(selector: (state: VoiceState) => Selection): Selection {
  return useStore(useStores().voice, selector);
}
