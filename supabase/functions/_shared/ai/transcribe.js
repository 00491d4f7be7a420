import { modelEngine } from '../rules/engines.js';
import { badReply, unavailable } from './failures.js';
import { heardWords, VERBATIM_PROMPT } from './heardWords.js';
import { postToModel } from './postToModel.js';
import { requireSwitchedOn, transcriptionEndpoint } from './settings.js';

/**
 * The words of a recording, or '' for silence, with the engine that heard them.
 * `loadAudio` gives a File, and is called only when there is an endpoint to send it to.
 */
export async function transcribe(loadAudio) {
  requireSwitchedOn();
  const endpoint = transcriptionEndpoint();
  if (!endpoint)
    throw unavailable('This server has no speech model. Play the recording and judge it yourself.');

  const body = new FormData();
  body.set('file', await loadAudio());
  body.set('model', endpoint.model);
  body.set('prompt', VERBATIM_PROMPT);
  body.set('temperature', '0');
  body.set('response_format', 'verbose_json');
  const reply = await postToModel(endpoint, { body });
  if (typeof reply.text !== 'string') throw badReply('holds no transcript');
  return { transcript: heardWords(reply), engine: modelEngine(endpoint.model) };
}
