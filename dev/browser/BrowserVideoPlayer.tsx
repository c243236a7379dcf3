import type { VideoPlayerProps } from '../../src/services/device/centerServiceTypes';

export function BrowserVideoPlayer({ url, onError }: VideoPlayerProps) {
  return (
    <video
      src={url}
      controls
      autoPlay
      playsInline
      onError={onError}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}
