import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import { clamp, useSharedValue, withDecay, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  getMaxScrollX,
  getMaxScrollY,
  ROOM_HEADER_HEIGHT,
  TIME_GUTTER_WIDTH,
  type GridGeometry,
} from './gridGeometry';
import type { GridViewport } from './useGridViewport';

export const PULL_TO_REFRESH_DISTANCE = 56;

const PULL_RESISTANCE = 0.5;
const SWIPE_DISTANCE = 70;
/** How far ahead a swipe's velocity is projected, in seconds. */
const SWIPE_PROJECTION = 0.12;
const EDGE_TOLERANCE = 1;

export type SwipeDirection = 1 | -1;

type DragMode = 'scroll' | 'swipe' | 'pull' | 'none';

interface Callbacks {
  onSwipe: (direction: SwipeDirection) => void;
  onPull: () => void;
}

/** A drag scrolls. One that starts against an edge changes the day (sideways) or refreshes (down) instead. */
export function useGridGestures(
  geometry: GridGeometry,
  viewport: GridViewport,
  { onSwipe, onPull }: Callbacks,
) {
  const { zoom, isZooming, requestedX, requestedY, scrollX, scrollY, zoomAround, finishZoom } =
    viewport;
  const mode = useSharedValue<DragMode>('none');
  const origin = useSharedValue({ x: 0, y: 0 });
  const swipeOffset = useSharedValue(0);
  const pullOffset = useSharedValue(0);

  function chooseMode(deltaX: number, deltaY: number): DragMode {
    'worklet';
    if (isZooming.get()) return 'none';
    if (Math.abs(deltaY) > Math.abs(deltaX)) {
      return deltaY > 0 && scrollY.get() < EDGE_TOLERANCE ? 'pull' : 'scroll';
    }
    const distanceToEdge =
      deltaX > 0 ? scrollX.get() : getMaxScrollX(geometry, zoom.get()) - scrollX.get();
    return distanceToEdge < EDGE_TOLERANCE ? 'swipe' : 'scroll';
  }

  function finishSwipe(velocityX: number) {
    'worklet';
    const projectedOffset = swipeOffset.get() + velocityX * SWIPE_PROJECTION;
    if (Math.abs(projectedOffset) < SWIPE_DISTANCE) return;
    const direction = projectedOffset < 0 ? 1 : -1;
    // The new day enters from the opposite side.
    swipeOffset.set(direction * SWIPE_DISTANCE);
    scheduleOnRN(onSwipe, direction);
  }

  const pan = usePanGesture({
    minDistance: 8,
    averageTouches: true,
    onBegin: ({ absoluteX, absoluteY }) => {
      'worklet';
      origin.set({ x: absoluteX, y: absoluteY });
      requestedX.set(scrollX.get());
      requestedY.set(scrollY.get());
    },
    onActivate: ({ absoluteX, absoluteY }) => {
      'worklet';
      mode.set(chooseMode(absoluteX - origin.get().x, absoluteY - origin.get().y));
    },
    onUpdate: ({ changeX, changeY, translationX, translationY }) => {
      'worklet';
      if (mode.get() === 'swipe') swipeOffset.set(translationX);
      if (mode.get() === 'pull') pullOffset.set(Math.max(0, translationY * PULL_RESISTANCE));
      if (mode.get() !== 'scroll') return;
      requestedX.set(clamp(requestedX.get() - changeX, 0, getMaxScrollX(geometry, zoom.get())));
      requestedY.set(clamp(requestedY.get() - changeY, 0, getMaxScrollY(geometry, zoom.get())));
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      'worklet';
      if (mode.get() === 'swipe') finishSwipe(velocityX);
      if (mode.get() === 'pull' && pullOffset.get() >= PULL_TO_REFRESH_DISTANCE) {
        scheduleOnRN(onPull);
      }
      if (mode.get() === 'scroll') {
        requestedX.set(
          withDecay({ velocity: -velocityX, clamp: [0, getMaxScrollX(geometry, zoom.get())] }),
        );
        requestedY.set(
          withDecay({ velocity: -velocityY, clamp: [0, getMaxScrollY(geometry, zoom.get())] }),
        );
      }
      swipeOffset.set(withTiming(0));
      pullOffset.set(withTiming(0));
    },
  });

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      mode.set('none');
      zoomAround(zoom.get() * scaleChange, focalX - TIME_GUTTER_WIDTH, focalY - ROOM_HEADER_HEIGHT);
    },
    onDeactivate: finishZoom,
  });

  return { gesture: useSimultaneousGestures(pan, pinch), swipeOffset, pullOffset };
}
