const FILL = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };
const MIRRORED = { ...FILL, transform: 'scaleX(-1)' };

export function CameraPreview({ facing, ...video }) {
  return (
    <video aria-hidden autoPlay muted playsInline style={facing === 'front' ? MIRRORED : FILL} {...video} />
  );
}
