import { useState } from 'react';
import {
  clamp,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  getHorizontalZoom,
  getMaxScrollX,
  getMaxScrollY,
  MAX_ZOOM,
  MIN_ZOOM,
  type GridGeometry,
} from './gridGeometry';

/**
 * The grid's zoom and scroll position. They live on the UI thread; React sees only `layoutZoom`,
 * set when a zoom ends, and `firstColumnIndex`, set when another column scrolls into view.
 */
export function useGridViewport(geometry: GridGeometry) {
  const zoom = useSharedValue(1);
  const isZooming = useSharedValue(false);
  // The requested position outlives a day with fewer rows; the derived one is what that day allows.
  const requestedX = useSharedValue(0);
  const requestedY = useSharedValue(0);
  const scrollX = useDerivedValue(() =>
    clamp(requestedX.get(), 0, getMaxScrollX(geometry, zoom.get())),
  );
  const scrollY = useDerivedValue(() =>
    clamp(requestedY.get(), 0, getMaxScrollY(geometry, zoom.get())),
  );
  const [layoutZoom, setLayoutZoom] = useState(1);
  const [firstColumnIndex, setFirstColumnIndex] = useState(0);

  useAnimatedReaction(
    () =>
      isZooming.get()
        ? null
        : Math.floor(
            scrollX.get() / (geometry.columnWidth * getHorizontalZoom(geometry, zoom.get())),
          ),
    (columnIndex, previousIndex) => {
      if (columnIndex !== null && columnIndex !== previousIndex) {
        scheduleOnRN(setFirstColumnIndex, columnIndex);
      }
    },
  );

  /** Changes the zoom and keeps the content under the viewport point (`focalX`, `focalY`) in position. */
  function zoomAround(requestedZoom: number, focalX: number, focalY: number) {
    'worklet';
    const previousZoom = zoom.get();
    const nextZoom = clamp(requestedZoom, MIN_ZOOM, MAX_ZOOM);
    const contentX = clamp(requestedX.get(), 0, getMaxScrollX(geometry, previousZoom)) + focalX;
    const contentY = clamp(requestedY.get(), 0, getMaxScrollY(geometry, previousZoom)) + focalY;
    isZooming.set(true);
    requestedX.set(
      (contentX * getHorizontalZoom(geometry, nextZoom)) /
        getHorizontalZoom(geometry, previousZoom) -
        focalX,
    );
    requestedY.set((contentY * nextZoom) / previousZoom - focalY);
    zoom.set(nextZoom);
  }

  function finishZoom() {
    'worklet';
    isZooming.set(false);
    scheduleOnRN(setLayoutZoom, zoom.get());
  }

  return {
    zoom,
    isZooming,
    requestedX,
    requestedY,
    scrollX,
    scrollY,
    layoutZoom,
    firstColumnIndex,
    zoomAround,
    finishZoom,
  };
}

export type GridViewport = ReturnType<typeof useGridViewport>;
