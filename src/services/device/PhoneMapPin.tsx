import { StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { colors } from '../../theme';
import type { MapPinProps } from './centerServiceTypes';

const REGION_SPAN = { latitudeDelta: 0.006, longitudeDelta: 0.006 };

export function PhoneMapPin({ position }: MapPinProps) {
  const coordinate = { latitude: position.lat, longitude: position.lng };
  return (
    <MapView
      provider={PROVIDER_GOOGLE}
      region={{ ...coordinate, ...REGION_SPAN }}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      style={StyleSheet.absoluteFill}
    >
      <Marker coordinate={coordinate} pinColor={colors.accent} />
    </MapView>
  );
}
