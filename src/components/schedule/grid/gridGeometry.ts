import { clamp } from 'react-native-reanimated';

export const MIN_ZOOM = 0.5;
export const MAX_ZOOM = 2;

/** At 1×, a 45-minute tile has room for all its lines. */
export const HOUR_HEIGHT = 128;
export const TIME_GUTTER_WIDTH = 38;
export const ROOM_HEADER_HEIGHT = 30;

const MAX_VISIBLE_COLUMNS = 3;

/** Lets the last row scroll clear of the zoom buttons. */
const BOTTOM_INSET = 60;

export interface Size {
  width: number;
  height: number;
}

/** The sizes that gestures need, in points at 1×. The functions below run on the UI thread. */
export interface GridGeometry {
  viewport: Size;
  columnCount: number;
  columnWidth: number;
  rowCount: number;
}

export function computeGeometry(
  viewport: Size,
  columnCount: number,
  rowCount: number,
): GridGeometry {
  return {
    viewport,
    columnCount,
    rowCount,
    columnWidth: viewport.width / clamp(columnCount, 1, MAX_VISIBLE_COLUMNS),
  };
}

/** Columns stop shrinking once they all fit, so zooming out never leaves part of the width empty. */
export function getHorizontalZoom({ columnCount }: GridGeometry, zoom: number): number {
  'worklet';
  return Math.max(zoom, Math.min(1, MAX_VISIBLE_COLUMNS / columnCount));
}

export function getMaxScrollX(geometry: GridGeometry, zoom: number): number {
  'worklet';
  const contentWidth =
    geometry.columnCount * geometry.columnWidth * getHorizontalZoom(geometry, zoom);
  return Math.max(0, contentWidth - geometry.viewport.width);
}

export function getMaxScrollY({ rowCount, viewport }: GridGeometry, zoom: number): number {
  'worklet';
  return Math.max(0, rowCount * HOUR_HEIGHT * zoom + BOTTOM_INSET - viewport.height);
}
