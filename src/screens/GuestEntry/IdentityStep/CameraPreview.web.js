import { useCallback } from 'react';

const FILL = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };
const MIRRORED = { ...FILL, transform: 'scaleX(-1)' };

export function CameraPreview({ facing, stream, onPlaying }) {
  const attachStream = useCallback(
    (video) => {
      if (video) video.srcObject = stream;
    },
    [stream],
  );
  return (
    <video
      ref={attachStream}
      aria-hidden
      autoPlay
      muted
      playsInline
      style={facing === 'front' ? MIRRORED : FILL}
      onPlaying={onPlaying}
    />
  );
}
