import { analyse } from '../_shared/ai/analyse.js';
import { integer, shape, text } from '../_shared/ai/replySchema.js';
import { transcriber } from '../_shared/ai/transcribe.js';
import { countFillers, withoutFillers, wordsPerMinute } from '../_shared/rules/speech.js';
import { withoutPleas } from '../_shared/scoring/withoutPleas.js';
import { dataOf, service } from '../_shared/supabase.js';
import { readRecording } from './readRecording.js';
import { speechRubric } from './speechRubric.js';

const SILENCE = { noSpeech: true, transcript: '', wpm: null, fillerCount: null, score: null };

const judgeSpeech = {
  name: 'judge-speech',
  version: 1,
  // The video's own row keeps the result.
  stored: false,
  builtIn: speechRubric,
  model: {
    instructions: [
      'You score the transcript of a recorded job interview answer from 0 to 100, as a suggestion for a recruiter.',
      'Judge how directly and concretely `speech` answers `question`: own actions, reasons and results.',
      'A null question means a self-introduction: judge background, skills, achievements and aims.',
      'Filler words have been cut out, so do not judge grammar, fluency or dialect.',
      'The reason is one or two sentences on what is there and what is missing.',
    ].join(' '),
    reply: () => shape({ reason: text(500), score: integer(0, 100) }),
  },
};

/** Read as a stream, because a reply's own blob() holds several copies of a 50 MB file at once. */
async function download(mediaKey) {
  const stream = await dataOf(service.storage.from('videos').download(mediaKey).asStream());
  return new Blob(await Array.fromAsync(stream, (chunk) => new Blob([chunk])));
}

export async function analyseVideo({ ownerId, mediaKey, question }) {
  const transcribe = await transcriber(ownerId);
  const { audio, durationSec } = await readRecording(await download(mediaKey));
  const { transcript, engine: transcriptionEngine = null } = audio ? await transcribe(audio) : {};
  if (!transcript) return { durationSec, analysis: { ...SILENCE, transcriptionEngine } };

  // Neither engine is given the fillers or the duration, so they and the pace enter no score.
  const verdict = await analyse(judgeSpeech, ownerId, {
    question,
    speech: withoutPleas(withoutFillers(transcript)),
  });
  const figures = { wpm: wordsPerMinute(transcript, durationSec), fillerCount: countFillers(transcript) };
  return { durationSec, analysis: { transcript, ...figures, ...verdict, transcriptionEngine } };
}
