import meaningsJson from './meanings.json';
import type { Meanings } from './types';

export const meanings: Meanings = meaningsJson;
