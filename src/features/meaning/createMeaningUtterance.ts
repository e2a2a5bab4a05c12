import { meanings } from '../../content/meanings';
import type { Locale, Poem } from '../../content/types';
import {
  createHeadingSegment,
  createLineSegments,
  createPoemUtterance,
  type Utterance,
} from '../../services/speech/utterance';

/** The voice speaks only Chinese, so it reads the explanations only in the Chinese interface. */
export function createMeaningUtterance(poem: Poem, locale: Locale): Utterance {
  if (locale !== 'zh-CN') return createPoemUtterance(poem);

  const { scene, lines } = meanings.poems[poem.id];
  const sceneSegment = { text: scene[locale], highlightIndex: null };
  const explainedSegments = createLineSegments(poem).map((segment, lineIndex) => ({
    ...segment,
    text: `${segment.text}意思是：${lines[lineIndex][locale]}`,
  }));
  return [createHeadingSegment(poem), ...explainedSegments, sceneSegment];
}
