import { useEffect, useRef, useState } from 'react';
import { VIDEO_BITS_PER_SEC } from '../domain/recordings';
import { openMediaStream, stopMediaStream } from '../lib/mediaStream';

const DEVICES = { audio: true, video: { facingMode: 'user', width: 640, height: 480 } };
const AUDIO_BITS_PER_SEC = 64_000;
// The one that plays on the most phones comes first.
const FORMATS = ['video/mp4;codecs=avc1.42E01F,mp4a.40.2', 'video/mp4', 'video/webm'];

// By the next take, the one before has been stored or turned down, and its memory can go.
let latestUri;
function fileOf(chunks, mimeType) {
  const [type] = mimeType.split(';');
  if (latestUri) URL.revokeObjectURL(latestUri);
  latestUri = URL.createObjectURL(new Blob(chunks, { type }));
  return { uri: latestUri, extension: type.split('/')[1] };
}

export function useVideoCamera() {
  const [{ status, stream }, setCamera] = useState({ status: 'asking' });
  const [tries, setTries] = useState(0);
  const recorder = useRef(null);

  useEffect(() => {
    const opening = openMediaStream(DEVICES).then(
      (opened) => {
        function lose() {
          stopMediaStream(opened);
          setCamera({ status: 'unavailable' });
        }
        opened.getTracks().forEach((track) => track.addEventListener('ended', lose));
        setCamera({ status: 'ready', stream: opened });
        return opened;
      },
      (error) => setCamera({ status: error.name === 'NotAllowedError' ? 'denied' : 'unavailable' }),
    );
    return () => void opening.then((opened) => opened && stopMediaStream(opened));
  }, [tries]);

  async function record() {
    const mimeType = FORMATS.find((format) => MediaRecorder.isTypeSupported(format));
    const rates = { videoBitsPerSecond: VIDEO_BITS_PER_SEC, audioBitsPerSecond: AUDIO_BITS_PER_SEC };
    const rolling = new MediaRecorder(stream, { mimeType, ...rates });
    const chunks = [];
    recorder.current = rolling;
    rolling.addEventListener('dataavailable', ({ data }) => data.size && chunks.push(data));
    rolling.start();
    await new Promise((resolve) => rolling.addEventListener('stop', resolve));
    if (!chunks.length) throw new Error('The camera gave no picture.');
    return fileOf(chunks, mimeType);
  }

  return {
    status,
    preview: stream && { stream },
    record,
    stop: () => recorder.current?.stop(),
    retry() {
      setCamera({ status: 'asking' });
      setTries(tries + 1);
    },
  };
}
