import { expect, test } from 'vitest';
import { followFingers, WHOLE, zoomed } from './zoom';

const FRAME = { width: 300, height: 400 };
const at = (...xs: number[]) => xs.map((pageX) => ({ pageX, pageY: 200 }));

test('two fingers enlarge the photo, and one drags it as far as its edge', () => {
  const doubled = followFingers(WHOLE, FRAME, at(100, 200), at(50, 250));
  expect(doubled).toEqual({ scale: 2, x: 0, y: 0 });
  expect(followFingers(doubled, FRAME, at(0), at(40)).x).toBe(40);
  expect(followFingers(doubled, FRAME, at(0), at(900)).x).toBe(150);
  expect(followFingers(doubled, FRAME, at(50, 250), at(250))).toBe(doubled);
});

test('zooming all the way out brings back the whole photo', () => {
  expect(zoomed({ scale: 4, x: -400, y: 300 }, FRAME, 0.01)).toEqual(WHOLE);
});
