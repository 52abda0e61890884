import { MAX_TEXT_LENGTHS } from './limits';

/** A signature is SVG path data in this box, with only `M` and `L` commands and integer coordinates. */
export const SIGNATURE_BOX = { width: 600, height: 240 } as const;
/** The largest area to draw in. `fitSignature` brings a drawing from it into `SIGNATURE_BOX`. */
export const DRAWING_BOX = { width: SIGNATURE_BOX.width, height: 480 } as const;

/** Closer points add length to the path and nothing to its look. */
const MIN_POINT_DISTANCE = 3;
/** Anything smaller is a stray touch. */
const MIN_SIGNATURE_EXTENT = 24;
const MAX_COMMAND_LENGTH = ' M600 240 L600 240'.length;
const POINT_PATTERN = /(\d+) (\d+)/g;

export interface Point {
  x: number;
  y: number;
}

function clampPoint({ x, y }: Point): Point {
  const clamp = (value: number, max: number) => Math.min(Math.max(Math.round(value), 0), max);
  return { x: clamp(x, DRAWING_BOX.width), y: clamp(y, DRAWING_BOX.height) };
}

function parsePoints(path: string): Point[] {
  return [...path.matchAll(POINT_PATTERN)].map(([, x, y]) => ({ x: Number(x), y: Number(y) }));
}

export function isSignatureFull(path: string): boolean {
  return path.length + MAX_COMMAND_LENGTH > MAX_TEXT_LENGTHS.signatureSvgPath;
}

/** A stroke starts as a line of zero length, which draws a dot. */
export function startStroke(path: string, point: Point): string {
  if (isSignatureFull(path)) return path;
  const { x, y } = clampPoint(point);
  return `${path} M${x} ${y} L${x} ${y}`.trimStart();
}

export function extendStroke(path: string, point: Point): string {
  const lastPoint = parsePoints(path.slice(-MAX_COMMAND_LENGTH)).at(-1);
  if (!lastPoint) return startStroke(path, point);
  const { x, y } = clampPoint(point);
  if (isSignatureFull(path) || Math.hypot(x - lastPoint.x, y - lastPoint.y) < MIN_POINT_DISTANCE) return path;
  return `${path} L${x} ${y}`;
}

export function isSignatureDrawn(path: string): boolean {
  const [firstPoint, ...points] = parsePoints(path);
  if (!firstPoint) return false;
  return points.some(({ x, y }) => Math.hypot(x - firstPoint.x, y - firstPoint.y) >= MIN_SIGNATURE_EXTENT);
}

/**
 * Moves a drawing up into `SIGNATURE_BOX`, and shrinks it in proportion if it is taller. No coordinate grows, so the
 * path stays within its length limit.
 */
export function fitSignature(path: string): string {
  const yValues = parsePoints(path).map(({ y }) => y);
  const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];
  if (bottom <= SIGNATURE_BOX.height) return path;
  const scale = Math.min(1, SIGNATURE_BOX.height / (bottom - top));
  const margin = (SIGNATURE_BOX.height - (bottom - top) * scale) / 2;
  return path.replace(
    POINT_PATTERN,
    (_match, x: string, y: string) =>
      `${Math.round(Number(x) * scale)} ${Math.round((Number(y) - top) * scale + margin)}`,
  );
}
