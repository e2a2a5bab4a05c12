import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { CharacterCell } from '../../components/verse/CharacterCell';
import { VerseLine } from '../../components/verse/VerseLine';
import { BLANK, verbalizeBlank } from '../../content/phrase';
import type { Poem } from '../../content/types';

type Props = { poem: Poem; lineIndex: number; rebuiltText: string; isHighlighted: boolean };

/** A line that shows only the characters rebuilt so far. */
export const CheckLine = memo(function CheckLine({
  poem,
  lineIndex,
  rebuiltText,
  isHighlighted,
}: Props): ReactElement {
  const isComplete = rebuiltText === poem.lines[lineIndex];
  const label = isComplete ? rebuiltText : verbalizeBlank(rebuiltText + BLANK);

  return (
    <View accessible aria-label={label} accessibilityLanguage="zh-CN">
      <VerseLine
        poem={poem}
        lineIndex={lineIndex}
        isHighlighted={isHighlighted}
        renderCell={(cellProps, cellIndex) => (
          <CharacterCell {...cellProps} isHidden={cellIndex >= rebuiltText.length} />
        )}
      />
    </View>
  );
});
