import { createDoubleTapDetector } from './doubleTapDetector';

it.each([
  ['a quick tap nearby', { x: 105, y: 108, timestamp: 1500 }, true],
  ['a quick tap elsewhere', { x: 160, y: 100, timestamp: 1200 }, false],
  ['a later tap at the same point', { x: 100, y: 100, timestamp: 1600 }, false],
])('classifies %s', (_, secondTap, expectedIsDoubleTap) => {
  const detectDoubleTap = createDoubleTapDetector();
  detectDoubleTap({ x: 100, y: 100, timestamp: 1000 });
  expect(detectDoubleTap(secondTap)).toBe(expectedIsDoubleTap);
});
