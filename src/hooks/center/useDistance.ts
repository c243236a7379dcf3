import { useState } from 'react';
import type { Coordinates } from '../../../domain/center/centerInfo';
import { getDistanceKm } from '../../../domain/center/coordinates';
import { useAction } from '../useAction';
import { useServices } from '../useServices';

/** Measures the straight line to `destination` on request. The phone's position is not kept. */
export function useDistance(destination: Coordinates) {
  const { device } = useServices();
  const [distanceKm, setDistanceKm] = useState<number | null>(null);
  const [isUnavailable, setIsUnavailable] = useState(false);
  const measurement = useAction(async () => {
    const position = await device.getPosition();
    setIsUnavailable(position === null);
    setDistanceKm(position && getDistanceKm(position, destination));
  });
  return { distanceKm, isUnavailable, measurement };
}
