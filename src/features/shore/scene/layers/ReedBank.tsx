import { useMemo, type ReactElement } from 'react';
import { PathLayers } from '../../drawing/PathLayers';
import { BANK_EXTENT, drawBank, type Bank } from '../geometry/bankDrawing';
import { SceneCanvas } from '../SceneCanvas';
import { useSceneFrame } from '../useSceneFrame';

type Props = { bank: Bank };

/** Rocks and reeds, anchored to one edge of the window. */
export function ReedBank({ bank }: Props): ReactElement {
  const edgeX = -bank.direction * useSceneFrame().halfWidth;
  const layers = useMemo(() => drawBank(bank, edgeX), [bank, edgeX]);
  const left = Math.min(edgeX, edgeX + bank.direction * BANK_EXTENT.width);

  return (
    <SceneCanvas bounds={{ left, ...BANK_EXTENT }}>
      <PathLayers layers={layers} />
    </SceneCanvas>
  );
}
