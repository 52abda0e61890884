import { MAX_TEXT_LENGTHS } from './limits';

/** A signature is SVG path data in this box, with only `M` and `L` commands and integer coordinates. */
export const SIGNATURE_BOX = { width: 600, height: 240 } as const;

/** Closer points add length to the path and nothing to its look. */
const MIN_POINT_DISTANCE = 3;
/** Anything smaller is a stray touch. */
const MIN_SIGNATURE_EXTENT = 24;
const MAX_COMMAND_LENGTH = ' M600 240 L600 240'.length;

export interface Point {
  x: number;
  y: number;
}

function fitToBox({ x, y }: Point): Point {
  const clamp = (value: number, max: number) => Math.min(Math.max(Math.round(value), 0), max);
  return { x: clamp(x, SIGNATURE_BOX.width), y: clamp(y, SIGNATURE_BOX.height) };
}

function parsePoints(path: string): Point[] {
  return [...path.matchAll(/[ML](\d+) (\d+)/g)].map(([, x, y]) => ({ x: Number(x), y: Number(y) }));
}

export function isSignatureFull(path: string): boolean {
  return path.length + MAX_COMMAND_LENGTH > MAX_TEXT_LENGTHS.signatureSvgPath;
}

/** A stroke starts as a line of zero length, which draws a dot. */
export function startStroke(path: string, point: Point): string {
  if (isSignatureFull(path)) return path;
  const { x, y } = fitToBox(point);
  return `${path} M${x} ${y} L${x} ${y}`.trimStart();
}

export function extendStroke(path: string, point: Point): string {
  const lastPoint = parsePoints(path.slice(-MAX_COMMAND_LENGTH)).at(-1);
  if (!lastPoint) return startStroke(path, point);
  const { x, y } = fitToBox(point);
  if (isSignatureFull(path) || Math.hypot(x - lastPoint.x, y - lastPoint.y) < MIN_POINT_DISTANCE) return path;
  return `${path} L${x} ${y}`;
}

export function isSignatureDrawn(path: string): boolean {
  const [firstPoint, ...points] = parsePoints(path);
  if (!firstPoint) return false;
  return points.some(({ x, y }) => Math.hypot(x - firstPoint.x, y - firstPoint.y) >= MIN_SIGNATURE_EXTENT);
}
