import { useState } from 'react';
import { SPEECH_BITS_PER_SEC } from '../config/speech';

// AAC comes first because every phone can play it.
const FORMATS = ['audio/mp4;codecs=mp4a.40.2', 'audio/webm', 'audio/mp4', 'audio/ogg'];

const openStream = async () => navigator.mediaDevices.getUserMedia({ audio: { channelCount: 1 } });
const closeStream = (stream) => stream.getTracks().forEach((track) => track.stop());

function meterFor(stream) {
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
  const meter = meterFor(stream);
  const startedAt = performance.now();
  const elapsedSec = () => (performance.now() - startedAt) / 1000;
  const finished = new Promise((resolve) => {
    recorder.ondataavailable = ({ data }) =>
      resolve({ uri: URL.createObjectURL(data), durationSec: data.size ? elapsedSec() : 0, mimeType });
  });
  recorder.start();
  return {
    readStatus: () => ({
      isRecording: recorder.state === 'recording' && !stream.getTracks()[0].muted,
      durationSec: elapsedSec(),
      decibels: meter.decibels(),
    }),
    stop() {
      if (recorder.state !== 'inactive') recorder.stop();
      closeStream(stream);
      meter.close();
      return finished;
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
        (stream) => closeStream(stream) ?? null,
        (error) => (error.name === 'NotAllowedError' ? 'denied' : 'missing'),
      ),
    async start() {
      take = startTake(await openStream());
    },
    readStatus: () => take.readStatus(),
    stop: () => take.stop(),
  };
}

export const useMicrophone = () => useState(createMicrophone)[0];
