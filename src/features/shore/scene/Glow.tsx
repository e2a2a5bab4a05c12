import { useId, type ReactElement } from 'react';
import { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';

type Props = {
  x: number;
  y: number;
  radiusX: number;
  radiusY?: number;
  color: string;
  opacity: number;
};

/** An ellipse that fades from `opacity` at its centre to transparent, for light and mist. */
export function Glow({ x, y, radiusX, radiusY = radiusX, color, opacity }: Props): ReactElement {
  const gradientId = useId();

  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={color} stopOpacity={opacity} />
          <Stop offset={0.35} stopColor={color} stopOpacity={opacity * 0.55} />
          <Stop offset={0.68} stopColor={color} stopOpacity={opacity * 0.15} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Ellipse cx={x} cy={y} rx={radiusX} ry={radiusY} fill={`url(#${gradientId})`} />
    </>
  );
}
