import { use, type ReactElement } from 'react';
import { Pressable, type GestureResponderEvent, type PressableProps } from 'react-native';
import { DoubleTapDetectorContext } from './doubleTapDetector';

export type TapTargetProps = Omit<PressableProps, 'onPress'> & { onPress(): void };

/** The base of every control: a button on which a double tap acts once. */
export function TapTarget({ onPress, ...pressableProps }: TapTargetProps): ReactElement {
  const detectDoubleTap = use(DoubleTapDetectorContext);

  function handlePress({ nativeEvent, timeStamp }: GestureResponderEvent): void {
    const tap = { x: nativeEvent.pageX, y: nativeEvent.pageY, timestamp: timeStamp };
    if (!detectDoubleTap(tap)) onPress();
  }

  return <Pressable role="button" onPress={handlePress} {...pressableProps} />;
}
