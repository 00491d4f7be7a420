import { useEffect, useRef, useState } from 'react';
import { PHOTO_QUALITY, photoCrop } from '../domain/photoCrop';

const FACING_MODES = { front: 'user', back: 'environment' };

const stop = (stream) => stream.getTracks().forEach((track) => track.stop());

// Async, so that a page with no mediaDevices rejects like one with no camera.
const openCamera = async (facing) =>
  navigator.mediaDevices.getUserMedia({
    video: { facingMode: FACING_MODES[facing], width: 1920, height: 1440 },
  });

function photoOf(video) {
  const { x, y, side, sentSide } = photoCrop(video.videoWidth, video.videoHeight);
  const canvas = Object.assign(document.createElement('canvas'), { width: sentSide, height: sentSide });
  canvas.getContext('2d').drawImage(video, x, y, side, side, 0, 0, sentSide, sentSide);
  return new Promise((resolve) => canvas.toBlob(resolve, 'image/jpeg', PHOTO_QUALITY)).then(
    URL.createObjectURL,
  );
}

// The browser's own camera and canvas, which keep two Expo modules out of the guest's download.
export function usePhotoCamera(facing) {
  const video = useRef(null);
  const [status, setStatus] = useState('starting');
  const [tries, setTries] = useState(0);

  useEffect(() => {
    let isWanted = true;
    const opening = openCamera(facing);
    opening.then(
      (stream) => {
        if (!isWanted) return;
        video.current.srcObject = stream;
        stream.getTracks()[0].onended = () => setStatus('missing');
      },
      (error) => setStatus(error.name === 'NotAllowedError' ? 'denied' : 'missing'),
    );
    return () => {
      isWanted = false;
      opening.then(stop, () => {});
    };
  }, [facing, tries]);

  const isLive = status === 'starting' || status === 'ready';
  return {
    status,
    preview: isLive ? { ref: video, facing, onPlaying: () => setStatus('ready') } : null,
    discardPhoto: URL.revokeObjectURL,
    retry() {
      setStatus('starting');
      setTries(tries + 1);
    },
    takePhoto: () => photoOf(video.current),
  };
}
