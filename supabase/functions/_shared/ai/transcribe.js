import { modelEngine } from '../rules/engines.js';
import { spendAllowance } from './allowance.js';
import { badReply, unavailable } from './failures.js';
import { heardWords, VERBATIM_PROMPT } from './heardWords.js';
import { postToModel } from './postToModel.js';
import { requireSwitchedOn, transcriptionEndpoint } from './settings.js';

const SIGNATURES = { m4a: 'ftyp', wav: 'RIFF', ogg: 'OggS' };
const ADTS_SYNC_BYTE = 0xff;

/** Servers infer the format from the file extension, which a stored recording lacks. */
async function detectFileExtension(audio) {
  const header = new Uint8Array(await audio.slice(0, 8).arrayBuffer());
  if (header[0] === ADTS_SYNC_BYTE) return 'aac';
  const headerText = new TextDecoder().decode(header);
  return Object.keys(SIGNATURES).find((extension) => headerText.includes(SIGNATURES[extension])) ?? 'webm';
}

async function transcribe(endpoint, audio) {
  const body = new FormData();
  body.set('file', audio, `speech.${await detectFileExtension(audio)}`);
  body.set('model', endpoint.model);
  body.set('prompt', VERBATIM_PROMPT);
  body.set('temperature', '0');
  body.set('response_format', 'verbose_json');
  const reply = await postToModel(endpoint, { body });
  if (typeof reply.text !== 'string') throw badReply('holds no transcript');
  return { transcript: heardWords(reply), engine: modelEngine(endpoint.model) };
}

/**
 * Spends one use of the owner's allowance, or fails before any file is fetched. Returns a function
 * from an audio Blob to `{ transcript, engine }`, where silence is an empty transcript.
 */
export async function transcriber(ownerId, allowance) {
  requireSwitchedOn();
  const endpoint = transcriptionEndpoint();
  if (!endpoint)
    throw unavailable('This server has no speech model. Play the recording and judge it yourself.');
  await spendAllowance(ownerId, allowance);
  return (audio) => transcribe(endpoint, audio);
}
