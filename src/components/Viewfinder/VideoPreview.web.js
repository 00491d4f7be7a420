import { useEffect, useRef } from 'react';

const MIRROR = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit: 'cover',
  transform: 'scaleX(-1)',
};

export function VideoPreview({ stream }) {
  const video = useRef(null);
  useEffect(() => {
    video.current.srcObject = stream;
  }, [stream]);
  return <video ref={video} aria-label="Camera preview" autoPlay muted playsInline style={MIRROR} />;
}
