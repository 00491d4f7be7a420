import { addressProblem } from '../rules/addresses.js';
import { unavailable } from './failures.js';

const NUMBERS = {
  // Two model calls in a row must fit in a function's 150 s.
  AI_TIMEOUT_SEC: { usual: 60, max: 70 },
  AI_DAILY_ALLOWANCE: { usual: 500, max: 1_000_000 },
  AI_DAILY_ANSWER_ALLOWANCE: { usual: 20_000, max: 1_000_000 },
};

const secret = (name) => Deno.env.get(name)?.trim() || null;
const switchValue = () => (secret('AI_ENABLED') ?? 'true').toLowerCase();

function numberProblem(name) {
  const { usual, max } = NUMBERS[name];
  const value = Number(secret(name) ?? usual);
  const isUsable = Number.isInteger(value) && value >= 1 && value <= max;
  return isUsable ? null : `${name} must be a whole number from 1 to ${max}.`;
}

function endpointProblem(prefix) {
  const [url, model] = [secret(`${prefix}_URL`), secret(`${prefix}_MODEL`)];
  if (!url !== !model) return `${prefix}_URL and ${prefix}_MODEL must be set together.`;
  return url && addressProblem(`${prefix}_URL`, url);
}

const switchProblem = () =>
  /^(true|false)$/.test(switchValue()) ? null : 'AI_ENABLED must be true or false.';

function failOn(problem) {
  if (problem) throw unavailable(`The server’s settings are wrong: ${problem}`);
}

export function numberSetting(name) {
  failOn(numberProblem(name));
  return Number(secret(name) ?? NUMBERS[name].usual);
}

function endpoint(prefix, path) {
  failOn(endpointProblem(prefix));
  if (!secret(`${prefix}_URL`)) return null;
  const url = new URL(secret(`${prefix}_URL`));
  // People paste the base address with a closing slash, or the whole address.
  url.pathname = url.pathname.replace(new RegExp(`(${path})?/*$`), path);
  return { url, model: secret(`${prefix}_MODEL`), key: secret(`${prefix}_KEY`) };
}

/** The operator's endpoints, each `{ url, model, key }`, or null when it is not set. */
export const chatEndpoint = () => endpoint('AI_CHAT', '/chat/completions');
export const transcriptionEndpoint = () => endpoint('AI_TRANSCRIPTION', '/audio/transcriptions');

export function requireSwitchedOn() {
  failOn(switchProblem());
  if (switchValue() === 'false') throw unavailable('Analysis is switched off on this server.');
}

/** Which engines are on, and what is wrong with their settings. It holds no address or key. */
export const describeEngines = () => ({
  enabled: switchValue() === 'true',
  chat: secret('AI_CHAT_MODEL'),
  transcription: secret('AI_TRANSCRIPTION_MODEL'),
  problems: [
    switchProblem(),
    ...['AI_CHAT', 'AI_TRANSCRIPTION'].map(endpointProblem),
    ...Object.keys(NUMBERS).map(numberProblem),
  ].filter(Boolean),
});
