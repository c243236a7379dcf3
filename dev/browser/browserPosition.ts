import type { GetPosition } from '../../src/services/device/centerServiceTypes';

export const getPosition: GetPosition = () =>
  new Promise(resolve =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      () => resolve(null),
    ),
  );
