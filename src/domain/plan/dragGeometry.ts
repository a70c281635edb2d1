/** Hit testing for the week's drag. Coordinates are in points from the week's top left corner. */

const EDGE_WIDTH = 48;
const MAX_SCROLL_POINTS_PER_MS = 0.7;

export interface Point {
  x: number;
  y: number;
}

export interface WeekGeometry {
  width: number;
  height: number;
  strip: { left: number; top: number; width: number; height: number };
  /** The padding before the first column. */
  columnInset: number;
  /** A column's width and the gap after it. */
  columnPitch: number;
}

export function getStripBottom({ strip }: WeekGeometry): number {
  'worklet';
  return strip.top + strip.height;
}

/** The index of the day under `point`, in the strip or in the columns; null outside both. */
export function findDropIndex(geometry: WeekGeometry, point: Point, scrollOffset: number) {
  'worklet';
  const { strip, columnInset, columnPitch } = geometry;
  if (point.y < strip.top || point.y > geometry.height) return null;
  const position =
    point.y <= getStripBottom(geometry)
      ? ((point.x - strip.left) / strip.width) * 7
      : (point.x + scrollOffset - columnInset) / columnPitch;
  return Math.min(6, Math.max(0, Math.floor(position)));
}

/** Points per millisecond, negative to the left. It grows as `point` nears a side. */
export function calculateEdgeVelocity(geometry: WeekGeometry, point: Point): number {
  'worklet';
  if (point.y <= getStripBottom(geometry)) return 0;
  const leftDepth = Math.max(0, EDGE_WIDTH - point.x);
  const rightDepth = Math.max(0, point.x - (geometry.width - EDGE_WIDTH));
  const depth = Math.min(1, Math.max(-1, (rightDepth - leftDepth) / EDGE_WIDTH));
  return depth * MAX_SCROLL_POINTS_PER_MS;
}
