import type { LucideIcon } from 'lucide-react-native';
import Ear from 'lucide-react-native/icons/ear';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import Stamp from 'lucide-react-native/icons/stamp';
import type { Poem } from '../../content/types';
import type { SpeechPlayer } from '../../state/useSpeechPlayer';

export const RECITE_STEPS = ['repeat', 'half', 'initials', 'check'] as const;
export type ReciteStep = (typeof RECITE_STEPS)[number];

export const stepIcons: Record<ReciteStep, LucideIcon> = {
  repeat: Ear,
  half: Grid2x2,
  initials: EyeOff,
  check: Stamp,
};

export type StepProps = { poem: Poem; player: SpeechPlayer; onStepChange(step: ReciteStep): void };
