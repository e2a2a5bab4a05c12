import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import type { PathLayer } from './pathLayer';

type Props = { layers: PathLayer[] };

export function PathLayers({ layers }: Props): ReactElement {
  return (
    <>
      {layers.map((layer, index) => (
        <Path key={index} strokeLinecap="round" strokeLinejoin="round" {...layer} />
      ))}
    </>
  );
}
