import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CharacterCell } from '../../components/verse/CharacterCell';
import { VerseLine } from '../../components/verse/VerseLine';
import { BLANK, verbalizeBlank } from '../../content/phrase';
import type { Poem } from '../../content/types';
import { getRebuiltText, type RecitationCheck } from './check';

type Props = { poem: Poem; lineIndex: number; check: RecitationCheck };

/** A line that shows only the characters rebuilt so far. */
export function CheckLine({ poem, lineIndex, check }: Props): ReactElement {
  const rebuiltText = getRebuiltText(check, lineIndex);
  const label = lineIndex < check.lineIndex ? rebuiltText : verbalizeBlank(rebuiltText + BLANK);

  return (
    <View accessible aria-label={label} accessibilityLanguage="zh-CN">
      <VerseLine
        poem={poem}
        lineIndex={lineIndex}
        isHighlighted={lineIndex === check.lineIndex}
        renderCell={(cellProps, cellIndex) => (
          <CharacterCell {...cellProps} isHidden={cellIndex >= rebuiltText.length} />
        )}
      />
    </View>
  );
}
