import fc from 'fast-check';

import { MAX_TEXT_LENGTHS } from './limits';
import { extendStroke, fitSignature, isSignatureDrawn, isSignatureFull, startStroke, type Point } from './signature';

function drawStrokes(strokes: [Point, ...Point[]][]): string {
  return strokes.reduce((path, [start, ...points]) => points.reduce(extendStroke, startStroke(path, start)), '');
}

it('writes strokes as M and L commands with integers', () => {
  const path = drawStrokes([
    [
      { x: 10.4, y: 20.6 },
      { x: 80, y: 90 },
    ],
    [{ x: 5, y: 5 }],
  ]);

  expect(path).toBe('M10 21 L10 21 L80 90 M5 5 L5 5');
});

it('drops a point that is next to the previous one', () => {
  expect(extendStroke('M10 20 L10 20', { x: 11, y: 21 })).toBe('M10 20 L10 20');
});

it('does not count a dot as a signature', () => {
  expect(isSignatureDrawn(startStroke('', { x: 300, y: 120 }))).toBe(false);
});

it('stops at the length limit', () => {
  const points = Array.from({ length: 5000 }, (_, index) => ({ x: index % 2 === 0 ? 100 : 500, y: 200 }));

  const path = drawStrokes([[{ x: 0, y: 0 }, ...points], [{ x: 600, y: 240 }]]);

  expect(isSignatureFull(path)).toBe(true);
  expect(path.length).toBeLessThanOrEqual(MAX_TEXT_LENGTHS.signatureSvgPath);
});

it('centres a drawing from the lower half of the pad at its own size', () => {
  expect(fitSignature('M100 300 L500 400')).toBe('M100 70 L500 170');
});

it('shrinks a tall drawing in proportion', () => {
  expect(fitSignature('M100 0 L500 480')).toBe('M50 0 L250 240');
});

it('keeps every point of any fitted drawing inside the box', () => {
  const coordinate = fc.double({ min: -2000, max: 2000, noNaN: true });
  const point = fc.record({ x: coordinate, y: coordinate });
  const stroke = fc.tuple(point, fc.array(point)).map(([start, points]): [Point, ...Point[]] => [start, ...points]);

  fc.assert(
    fc.property(fc.array(stroke, { minLength: 1 }), (strokes) => {
      for (const command of fitSignature(drawStrokes(strokes)).split(/ (?=[ML])/)) {
        const [, x, y] = /^[ML](\d+) (\d+)$/.exec(command) ?? [];
        expect(Number(x)).toBeLessThanOrEqual(600);
        expect(Number(y)).toBeLessThanOrEqual(240);
      }
    }),
    { seed: 1 },
  );
});
