import { analyse } from '../_shared/ai/analyse.js';
import { transcriber } from '../_shared/ai/transcribe.js';
import { NO_SPEECH } from '../_shared/rules/engines.js';
import { withoutFillers } from '../_shared/rules/speech.js';
import { withoutPleas } from '../_shared/scoring/withoutPleas.js';
import { dataOf, service } from '../_shared/supabase.js';
import { judgeAnswer } from './judgeAnswer.js';
import { testCode } from './testCode.js';

const judge = (recruiterId, { prompt, points, language, keyPoints = [] }, answer) =>
  analyse(judgeAnswer, recruiterId, { prompt, points, language, keyPoints, answer: withoutPleas(answer) });

async function scoreRecording(recruiterId, question, audioKey) {
  const transcribe = await transcriber(recruiterId, 'answers');
  const { transcript, engine } = await transcribe(
    await dataOf(service.storage.from('answer-audio').download(audioKey)),
  );
  if (!transcript) return { score: null, reason: NO_SPEECH, engine };
  return { ...(await judge(recruiterId, question, withoutFillers(transcript))), transcript };
}

/** `{ score, reason, engine, transcript? }`. A null score leaves the answer to the recruiter. */
export function scoreAnswer(recruiterId, { question, value, audioKey }) {
  if (question.type === 'spoken') return scoreRecording(recruiterId, question, audioKey);
  if (question.testCases?.length) return analyse(testCode, recruiterId, { ...question, answer: value });
  // The starter code is the recruiter's writing, so it counts as part of the question.
  return judge(
    recruiterId,
    { ...question, prompt: [question.prompt, question.starterCode].join('\n').trim() },
    value,
  );
}
