import {
  BlobSource,
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  Input,
  MATROSKA,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  WEBM,
  WebMOutputFormat,
} from 'npm:mediabunny@1.66.10';
import { unavailable } from '../_shared/ai/failures.js';

/** The track's packets in a file of their own. Nothing is decoded, so it takes little CPU. */
async function copyTrack(track) {
  const codec = await track.getCodec();
  const webm = new WebMOutputFormat();
  const format = webm.getSupportedAudioCodecs().includes(codec) ? webm : new Mp4OutputFormat();
  const output = new Output({ format, target: new BufferTarget() });
  const source = new EncodedAudioPacketSource(codec);
  output.addAudioTrack(source);
  await output.start();

  const decoderConfig = await track.getDecoderConfig();
  // An encoder's lead-in has times below zero, which a new file cannot hold.
  const startSec = await track.getFirstTimestamp();
  for await (const packet of new EncodedPacketSink(track).packets()) {
    await source.add(packet.clone({ timestamp: packet.timestamp - startSec }), { decoderConfig });
  }
  await output.finalize();
  return new Blob([output.target.buffer], { type: format.mimeType.replace('video', 'audio') });
}

const lengthOf = async (track) =>
  (await track.computeDuration()) - Math.max(0, await track.getFirstTimestamp());

/** A video's true length, and its sound alone (null if it has none), which is small enough for any endpoint. */
export async function readRecording(video) {
  const input = new Input({ source: new BlobSource(video), formats: [MP4, QTFF, WEBM, MATROSKA] });
  try {
    const track = await input.getPrimaryAudioTrack();
    const audio = track && (await copyTrack(track));
    const durationSec = Math.max(...(await Promise.all((await input.getTracks()).map(lengthOf))));
    if (!(durationSec > 0)) throw new RangeError('The video has no length.');
    return { audio, durationSec };
  } catch {
    throw unavailable('The video file is damaged, or is not an MP4, MOV or WebM file.');
  } finally {
    input.dispose();
  }
}
