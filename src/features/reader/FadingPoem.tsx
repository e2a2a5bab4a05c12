import { useCallback, type ReactElement } from 'react';
import { useEntranceProgress } from '../../components/motion/useEntranceProgress';
import { PoemSheet } from '../../components/verse/PoemSheet';
import type { Poem } from '../../content/types';
import { createLineUtterance } from '../../services/speech/utterance';
import type { SpeechPlayer } from '../../state/useSpeechPlayer';
import { FadingLine } from './FadingLine';

const LINE_STAGGER_MS = 600;

type Props = { poem: Poem; player: SpeechPlayer };

/** Fades the lines in. A tap skips the fade-in; after it, a tap on a line speaks that line. */
export function FadingPoem({ poem, player }: Props): ReactElement {
  const { startSpeech, highlightIndex } = player;
  const { progress, skipEntrance } = useEntranceProgress(poem.lines.length * LINE_STAGGER_MS);

  const handleLinePress = useCallback(
    (lineIndex: number) => {
      const wasFadingIn = skipEntrance();
      if (!wasFadingIn) startSpeech(createLineUtterance(poem, lineIndex));
    },
    [poem, skipEntrance, startSpeech],
  );

  return (
    <PoemSheet
      poem={poem}
      activeLineIndex={highlightIndex}
      onBackgroundPress={skipEntrance}
      renderLine={(lineIndex) => (
        <FadingLine
          poem={poem}
          lineIndex={lineIndex}
          poemProgress={progress}
          isHighlighted={lineIndex === highlightIndex}
          onPress={handleLinePress}
        />
      )}
    />
  );
}
