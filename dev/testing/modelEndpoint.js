import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

const completion = (content, reason) => ({
  json: { choices: [{ index: 0, message: { role: 'assistant', content }, finish_reason: reason }] },
});

export const chatReply = (value) => completion(JSON.stringify(value), 'stop');

/** The ways in which a real endpoint fails, as scripts for either kind. */
export const MODEL_FAILURES = {
  'a timeout': { hangs: true },
  'a 429': { status: 429, json: { error: { message: 'Rate limit reached' } } },
  'a 500': { status: 500, body: 'Internal Server Error' },
  'broken JSON': { body: '{"choices": [{"text": "So' },
  'an error inside a 200': { json: { error: 'failed to process the request' } },
  'a reply cut short': completion('{"reason": "The answ', 'length'),
};

async function describe(request) {
  const { url: path, headers } = request;
  const body = new Response(await buffer(request), { headers });
  if (path !== '/v1/chat/completions') return { path, headers, form: await body.formData() };
  const { messages, response_format: format } = await body.json();
  const [instructions, data] = messages.map(({ content }) => content);
  return { path, headers, instructions, data: JSON.parse(data), schema: format.json_schema.schema };
}

/**
 * A chat and a transcription endpoint on loopback, which answer as scripted.
 * A script is `{ status?, json?, body?, headers?, hangs? }`, or a function from the request to one.
 */
export async function startModel() {
  const scripts = {};
  const requests = [];
  const server = createServer(async (incoming, response) => {
    const request = await describe(incoming);
    requests.push(request);
    const script = scripts[request.path] ?? { status: 404 };
    const {
      status = 200,
      json,
      body,
      headers,
      hangs,
    } = typeof script === 'function' ? await script(request) : script;
    if (hangs) return;
    response
      .writeHead(status, { 'content-type': 'application/json', ...headers })
      .end(body ?? JSON.stringify(json));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.address().port}/v1`;

  return {
    requests,
    chatSecrets: { AI_CHAT_URL: url, AI_CHAT_MODEL: 'scripted-chat' },
    transcriptionSecrets: { AI_TRANSCRIPTION_URL: url, AI_TRANSCRIPTION_MODEL: 'scripted-speech' },
    onChat(script) {
      scripts['/v1/chat/completions'] = script;
    },
    onTranscription(script) {
      scripts['/v1/audio/transcriptions'] = script;
    },
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
