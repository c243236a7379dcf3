import { StyleSheet } from 'react-native';
import Video from 'react-native-video';
import type { VideoPlayerProps } from './centerServiceTypes';

export function PhoneVideoPlayer({ url, onError }: VideoPlayerProps) {
  return (
    <Video
      source={{ uri: url }}
      controls
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
