import { useState } from 'react';
import { SPEECH_BITS_PER_SEC } from '../config/speech';
import { openMediaStream, stopMediaStream } from '../lib/mediaStream';

// AAC comes first because every phone can play it.
const FORMATS = ['audio/mp4;codecs=mp4a.40.2', 'audio/webm', 'audio/mp4', 'audio/ogg'];
const CHUNK_DURATION_MS = 500;

const openStream = () => openMediaStream({ audio: { channelCount: 1 } });

function createLevelMeter(stream) {
  const context = new AudioContext();
  const analyser = context.createAnalyser();
  const samples = new Float32Array(analyser.fftSize);
  context.createMediaStreamSource(stream).connect(analyser);
  return {
    close: () => context.close(),
    decibels() {
      analyser.getFloatTimeDomainData(samples);
      return 10 * Math.log10(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);
    },
  };
}

function startTake(stream) {
  const mimeType = FORMATS.find((format) => MediaRecorder.isTypeSupported(format));
  const recorder = new MediaRecorder(stream, { mimeType, audioBitsPerSecond: SPEECH_BITS_PER_SEC });
  const meter = createLevelMeter(stream);
  const startedAt = performance.now();
  const getElapsedSec = () => (performance.now() - startedAt) / 1000;
  const chunks = [];
  let bufferedSec = 0;

  function getBufferedTake() {
    const blob = new Blob(chunks, { type: mimeType });
    return { uri: URL.createObjectURL(blob), durationSec: blob.size ? bufferedSec : 0, mimeType };
  }

  recorder.ondataavailable = ({ data }) => {
    chunks.push(data);
    bufferedSec = getElapsedSec();
  };
  const finalTake = new Promise((resolve) => {
    recorder.onstop = () => resolve(getBufferedTake());
  });
  recorder.start(CHUNK_DURATION_MS);
  return {
    getPartialTake: getBufferedTake,
    readStatus: () => ({
      isRecording: recorder.state === 'recording' && !stream.getTracks()[0].muted,
      durationSec: getElapsedSec(),
      decibels: meter.decibels(),
    }),
    stop() {
      if (recorder.state !== 'inactive') recorder.stop();
      stopMediaStream(stream);
      meter.close();
      return finalTake;
    },
  };
}

// expo-audio's web recorder loses the take when a call takes the microphone away.
function createMicrophone() {
  let take;
  return {
    async knownProblem() {
      const devices = (await navigator.mediaDevices?.enumerateDevices()) ?? [];
      if (!devices.some(({ kind }) => kind === 'audioinput')) return 'missing';
      const permission = await navigator.permissions?.query({ name: 'microphone' }).catch(() => null);
      return permission?.state === 'denied' ? 'denied' : null;
    },
    requestAccess: () =>
      openStream().then(
        (stream) => stopMediaStream(stream) ?? null,
        (error) => (error.name === 'NotAllowedError' ? 'denied' : 'missing'),
      ),
    async start() {
      take = startTake(await openStream());
    },
    readStatus: () => take.readStatus(),
    getPartialTake: () => take.getPartialTake(),
    stop: () => take.stop(),
  };
}

export const useMicrophone = () => useState(createMicrophone)[0];
