import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Pattern, Rect } from 'react-native-svg';
import { PathLayers } from '../../drawing/PathLayers';
import { drawPaperPatterns } from '../geometry/paperDrawing';

export function PaperTexture(): ReactElement {
  const [patterns] = useState(drawPaperPatterns);

  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        {patterns.map(({ id, size, layers }) => (
          <Pattern key={id} id={id} width={size} height={size} patternUnits="userSpaceOnUse">
            <PathLayers layers={layers} />
          </Pattern>
        ))}
      </Defs>
      {patterns.map(({ id }) => (
        <Rect key={id} width="100%" height="100%" fill={`url(#${id})`} />
      ))}
    </Svg>
  );
}
