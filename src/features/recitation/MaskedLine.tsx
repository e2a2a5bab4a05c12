import { memo, type ReactElement } from 'react';
import { VerseLine } from '../../components/verse/VerseLine';
import type { Poem } from '../../content/types';
import { RevealableCell } from './RevealableCell';

type Props = {
  poem: Poem;
  lineIndex: number;
  hiddenIndexes: number[];
  isHighlighted: boolean;
  onReveal(lineIndex: number, cellIndex: number): void;
};

export const MaskedLine = memo(function MaskedLine({
  hiddenIndexes,
  onReveal,
  ...lineProps
}: Props): ReactElement {
  return (
    <VerseLine
      {...lineProps}
      renderCell={(cellProps, cellIndex) => (
        <RevealableCell
          {...cellProps}
          isHidden={hiddenIndexes.includes(cellIndex)}
          onReveal={() => onReveal(lineProps.lineIndex, cellIndex)}
        />
      )}
    />
  );
});
