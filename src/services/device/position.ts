import Geolocation from '@react-native-community/geolocation';
import type { GetPosition } from './centerServiceTypes';

// On iOS the timeout also runs while the permission prompt is open.
const OPTIONS = { timeout: 30_000, maximumAge: 60_000 };

export const getPosition: GetPosition = () =>
  new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      () => resolve(null),
      OPTIONS,
    ),
  );
