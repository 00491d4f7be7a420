import {
  BufferSource,
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';
import { readFileSync } from 'node:fs';
import { sql } from './database.js';
import { withHeldTask } from './heldTask.js';
import { workUntil } from './worker.js';

/** 150 words, three of them "um". */
export const SPOKEN_ANSWER = `Um, last spring I disagreed with a design for our booking page. The designer wanted a single
  long form, and I thought that patients on phones would give up halfway through it. I asked her what she was trying to
  solve, and I listened before I offered anything. Then I pulled our numbers, which showed that forty percent of people
  left at the address step. We built, um, two small prototypes in one afternoon and tested them with eight patients at
  the clinic. Most of them finished the shorter version in under a minute. She spotted a problem in mine as well, because
  the back button lost what people had typed, so I fixed that the same day. In the end we shipped a mix of both ideas. As
  a result, um, completed bookings increased by a fifth, and I learned to bring evidence early and hold my opinions loosely.`;

/** An H.264 filler unit, which players skip. */
function filler(bytes) {
  const unit = Buffer.alloc(bytes, 0xff);
  unit.writeUInt32BE(bytes - 4);
  unit[4] = 12;
  unit[bytes - 1] = 0x80;
  return unit;
}

async function loopTrack(track, source, seconds, padding = Buffer.alloc(0)) {
  const decoderConfig = await track.getDecoderConfig();
  const startSec = await track.getFirstTimestamp();
  const lapSec = (await track.computeDuration()) - startSec;
  for (let lap = 0; lap * lapSec < seconds; lap += 1) {
    for await (const { data, type, timestamp, duration } of new EncodedPacketSink(track).packets()) {
      const atSec = lap * lapSec + timestamp - startSec;
      if (atSec >= seconds) return;
      await source.add(
        new EncodedPacket(new Uint8Array(Buffer.concat([data, padding])), type, atSec, duration),
        { decoderConfig },
      );
    }
  }
}

/** A playable MP4: the sample recording, looped. `paddedMb` of filler makes it as large as a phone's. */
export async function videoLasting(seconds, { paddedMb, hasSound = true } = {}) {
  const sample = new Input({
    source: new BufferSource(readFileSync('dev/media/sample-recording.mp4')),
    formats: [MP4],
  });
  const [picture, sound] = [await sample.getPrimaryVideoTrack(), await sample.getPrimaryAudioTrack()];
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  const frames = new EncodedVideoPacketSource(await picture.getCodec());
  const samples = new EncodedAudioPacketSource(await sound.getCodec());
  output.addVideoTrack(frames);
  if (hasSound) output.addAudioTrack(samples);
  await output.start();

  const frameCount = seconds * (await picture.computePacketStats()).averagePacketRate;
  await loopTrack(
    picture,
    frames,
    seconds,
    paddedMb && filler(Math.floor((paddedMb * 2 ** 20) / frameCount)),
  );
  if (hasSound) await loopTrack(sound, samples, seconds);
  await output.finalize();
  return Buffer.from(output.target.buffer);
}

export const videoRow = async (mediaKey) =>
  (await sql('select * from video_responses where media_key = $1', [mediaKey]))[0];

/** The local Supabase has no speech model, so a new video's analysis fails. `work` gets that row and its task. */
export async function withFailedVideo(mediaKey, work) {
  await workUntil(async () => (await videoRow(mediaKey)).analysis_status === 'failed');
  const video = await videoRow(mediaKey);
  return withHeldTask('analyse-video', { action: 'analyse', videoId: video.id }, (task) => work(video, task));
}
