import { useEffect, useRef, useState } from 'react';
import { PHOTO_QUALITY, photoCrop } from '../domain/photoCrop';
import { openMediaStream, stopMediaStream } from '../lib/mediaStream';

const FACING_MODES = { front: 'user', back: 'environment' };

const openCamera = (facing) =>
  openMediaStream({ video: { facingMode: FACING_MODES[facing], width: 1920, height: 1440 } });

function capturePhoto(video) {
  const { x, y, side, sentSide } = photoCrop(video.videoWidth, video.videoHeight);
  const canvas = Object.assign(document.createElement('canvas'), { width: sentSide, height: sentSide });
  canvas.getContext('2d').drawImage(video, x, y, side, side, 0, 0, sentSide, sentSide);
  return new Promise((resolve) => canvas.toBlob(resolve, 'image/jpeg', PHOTO_QUALITY)).then(
    URL.createObjectURL,
  );
}

// The browser's own camera and canvas, which keep two Expo modules out of the guest's download.
export function usePhotoCamera(facing) {
  const videoRef = useRef(null);
  const [stream, setStream] = useState(null);
  const [status, setStatus] = useState('starting');
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isMounted = true;
    const streamPromise = openCamera(facing);
    streamPromise.then(
      (openedStream) => {
        if (!isMounted) return;
        setStream(openedStream);
        openedStream.getTracks()[0].onended = () => setStatus('missing');
      },
      (error) => setStatus(error.name === 'NotAllowedError' ? 'denied' : 'missing'),
    );
    return () => {
      isMounted = false;
      streamPromise.then(stopMediaStream, () => {});
    };
  }, [facing, retryCount]);

  function markReady(playingEvent) {
    videoRef.current = playingEvent.target;
    setStatus('ready');
  }

  const isLive = status === 'starting' || status === 'ready';
  return {
    status,
    preview: isLive ? { facing, stream, onPlaying: markReady } : null,
    discardPhoto: URL.revokeObjectURL,
    retry() {
      setStatus('starting');
      setRetryCount(retryCount + 1);
    },
    takePhoto: () => capturePhoto(videoRef.current),
  };
}
