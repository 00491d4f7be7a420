import { unavailable } from '../_shared/ai/failures.js';
import { cleanText } from '../_shared/rules/cleanText.js';
import { formatArguments } from '../_shared/rules/functionName.js';
import { callInternal } from '../_shared/supabase.js';
import { pointsFor, shortened } from './points.js';
import { sameResult } from './sameResult.js';

const KILLED_AT_LIMIT = 546;

async function runCases({ answer, functionName, testCases }) {
  try {
    // The expected results stay here, out of the program's reach.
    const calls = testCases.map(({ args }) => args);
    return (await callInternal('run-code', { action: 'run', code: answer, functionName, calls })).outcomes;
  } catch (error) {
    // The host ends every call that shares a process with a runaway, so this is no ground for a zero.
    const wasKilled = error.context?.status === KILLED_AT_LIMIT;
    throw wasKilled ? unavailable('The run was stopped at the server’s time or memory limit.') : error;
  }
}

function describeFailure(functionName, { args, expected, returned, fault }) {
  const call = `${functionName}(${shortened(formatArguments(args))})`;
  const what = fault ?? `gave ${shortened(returned ?? 'nothing')}, not ${shortened(expected)}`;
  return cleanText(`${call} ${what}.`);
}

async function scoreByTests(input) {
  const { functionName, testCases, points } = input;
  const outcomes = await runCases(input);
  const failures = testCases
    .map((testCase, place) => ({ ...testCase, ...outcomes[place] }))
    .filter(({ returned, expected }) => !sameResult(returned, expected));
  const passed = testCases.length - failures.length;
  const tally = `Passed ${passed} of ${testCases.length} test ${testCases.length === 1 ? 'case' : 'cases'}.`;
  return {
    score: pointsFor(passed / testCases.length, points),
    reason: failures.length ? `${tally} ${describeFailure(functionName, failures[0])}` : tally,
  };
}

/** Scores JavaScript by running it. No model is asked, because test results are facts. */
export const testCode = {
  name: 'test-code',
  version: 1,
  allowance: 'answers',
  stored: false,
  builtIn: scoreByTests,
};
