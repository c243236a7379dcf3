import { Suspense, useEffect, useState } from 'react';
import { PermissionsAndroid, Platform, StyleSheet } from 'react-native';
import { Camera } from 'react-native-camera-kit';
import type { QrScannerProps } from './deviceServices';

/** On iOS the camera view asks for permission itself. On Android it must have it before it mounts. */
export function PhoneQrScanner({ onScan }: QrScannerProps) {
  const [isAllowed, setIsAllowed] = useState(Platform.OS === 'ios');

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    void PermissionsAndroid.request('android.permission.CAMERA').then(result =>
      setIsAllowed(result === 'granted'),
    );
  }, []);

  if (!isAllowed) return null;
  // `Camera` is a lazy component: without a boundary it would suspend the whole app.
  return (
    <Suspense>
      <Camera
        scanBarcode
        allowedBarcodeTypes={['qr']}
        onReadCode={event => onScan(event.nativeEvent.codeStringValue)}
        style={StyleSheet.absoluteFill}
      />
    </Suspense>
  );
}
