import { FUNCTION_NAME } from '../_shared/rules/functionName.js';
import { MAX_ANSWER_CHARS } from '../_shared/rules/guestLimits.js';
import { QUESTION_LIMITS } from '../_shared/rules/questions.js';
import { serveActions } from '../_shared/serveActions.js';
import { array, object, string } from '../_shared/yup.js';
import { runInThread } from './runInThread.js';
import { runProgram } from './runProgram.js';

// A built-in such as sort cannot be interrupted from inside. Hosted, the platform ends the call, and has
// no threads. Plain Deno ends nothing, so there the program gets a thread with a timeout.
const run = globalThis.Worker ? runInThread : runProgram;

serveActions({
  run: {
    caller: 'worker',
    input: object({
      // The limit counts an emoji as one character, and a string's length as two.
      code: string()
        .required()
        .max(2 * MAX_ANSWER_CHARS),
      functionName: string().required().matches(FUNCTION_NAME),
      calls: array(string().required()).required().max(QUESTION_LIMITS.testCases),
    }),
    run: async ({ input }) => ({ outcomes: await run(input) }),
  },
});
