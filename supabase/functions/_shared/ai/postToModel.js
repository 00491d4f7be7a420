import { cleanText } from '../rules/cleanText.js';
import { badReply, unavailable } from './failures.js';
import { numberSetting } from './settings.js';

const REFUSALS = {
  400: 'The model’s server refused the request. The text may be too long for the model.',
  401: 'The model’s server refused its key.',
  403: 'The model’s server refused its key.',
  404: 'The model’s server does not know that model or address.',
  413: 'This is too large for the model’s server.',
  429: 'The model is busy with other requests.',
};

async function send({ url, key }, { headers, body }) {
  const timeoutSec = numberSetting('AI_TIMEOUT_SEC');
  const signal = AbortSignal.timeout(timeoutSec * 1000);
  try {
    const response = await fetch(url, {
      method: 'POST',
      headers: { ...headers, ...(key && { authorization: `Bearer ${key}` }) },
      body,
      signal,
      // A redirect could carry personal data to an address that the HTTPS rule never saw.
      redirect: 'manual',
    });
    return { ok: response.ok, status: response.status, text: await response.text() };
  } catch {
    throw unavailable(
      signal.aborted
        ? `The model took longer than ${timeoutSec} s.`
        : 'The model’s server cannot be reached.',
    );
  }
}

const tidied = (_key, value) => (typeof value === 'string' ? cleanText(value).trim() : value);

export function parseReply(text) {
  try {
    return JSON.parse(text, tidied);
  } catch {
    throw badReply('is not valid JSON');
  }
}

/** The JSON that an endpoint answers with. Its own error text may quote a person, so it is not passed on. */
export async function postToModel(endpoint, request) {
  const { ok, status, text } = await send(endpoint, request);
  if (!ok) throw unavailable(REFUSALS[status] ?? `The model’s server answered with error ${status}.`);
  const reply = { ...parseReply(text) };
  if (reply.error) throw unavailable('The model’s server reported an error.');
  return reply;
}
