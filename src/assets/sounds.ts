import correct from '../../assets/sounds/correct.wav';
import incorrect from '../../assets/sounds/incorrect.wav';
import reward from '../../assets/sounds/reward.wav';

export const chimeSounds = { correct, incorrect, reward };

export type ChimeName = keyof typeof chimeSounds;
