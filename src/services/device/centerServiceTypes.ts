import type { Coordinates } from '../../../domain/center/centerInfo';

/** A still map that fills its parent, with one pin at `position`. */
export interface MapPinProps {
  position: Coordinates;
}

/** A player that fills its parent and starts when it is mounted. */
export interface VideoPlayerProps {
  url: string;
  onError: () => void;
}

/** Asks for the location permission if needed. Resolves to null if it is refused or there is no position. */
export type GetPosition = () => Promise<Coordinates | null>;
