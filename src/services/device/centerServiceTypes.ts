import type { Coordinates } from '../../../domain/center/centerInfo';

export interface MapPinProps {
  position: Coordinates;
}
export interface VideoPlayerProps {
  url: string;
}
export type GetPosition = () => Promise<Coordinates | null>;
