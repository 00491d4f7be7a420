import variant from 'npm:@jitl/quickjs-singlefile-browser-release-sync@0.32.0';
import {
  errors,
  newQuickJSWASMModuleFromVariant,
  newVariant,
  Scope,
} from 'npm:quickjs-emscripten-core@0.32.0';
import { SANDBOX_GLOBALS } from './sandboxGlobals.js';
import { stepBudget } from './stepBudget.js';

const MAX_STACK_BYTES = 256 * 1024;
// QuickJS's own memory limit leaks, so the limit is on the WebAssembly memory, in pages of 64 kB.
const MEMORY_PAGES = { initial: 256, maximum: 512 };
const MAX_CRASHES = 2;
const MAX_RESULT_CHARS = 10_000;
const MAX_ERROR_CHARS = 120;

export const RAN_TOO_LONG = { fault: 'ran too long and was stopped' };
const OUT_OF_MEMORY = { fault: 'used too much memory and was stopped' };

// An answer is evaluated as a script, where `export` is a syntax error.
const asScript = (code) => code.replace(/^[ \t]*export[ \t]+(default[ \t]+|\{[^{}]*\};?)?/gm, '');

const callSource = (functionName, args) => `(async () => {
  const result = await (typeof ${functionName} === 'undefined' && module.exports.${functionName} || ${functionName})(
    ...JSON.parse(${JSON.stringify(args)}));
  return JSON.stringify(result)?.slice(0, ${MAX_RESULT_CHARS}) ?? '';
})()`;

function callOnce(quickJs, sources, interruptHandler) {
  return Scope.withScope((scope) => {
    const runtime = scope.manage(
      quickJs.newRuntime({ interruptHandler, maxStackSizeBytes: MAX_STACK_BYTES }),
    );
    const context = scope.manage(runtime.newContext());
    const valueOf = (result) => scope.manage(context.unwrapResult(result));
    const promise = sources
      .map((source) => valueOf(context.evalCode(source, 'answer.js', { type: 'global' })))
      .pop();
    context.unwrapResult(runtime.executePendingJobs());
    const state = context.getPromiseState(promise);
    const json = state.type === 'pending' ? '' : context.getString(valueOf(state));
    return { returned: json.slice(0, MAX_RESULT_CHARS) || null };
  });
}

function faultFrom(error) {
  // Any other error is the interpreter itself giving way. With no memory left for an error, it throws null.
  if (!(error instanceof errors.QuickJSUnwrapError) || error.cause === null) return OUT_OF_MEMORY;
  const thrown = error.cause;
  const words =
    typeof thrown?.message === 'string' ? `${thrown.name}: ${thrown.message}` : `${JSON.stringify(thrown)}`;
  return /out of memory|string too long/.test(words)
    ? OUT_OF_MEMORY
    : { fault: `stopped with ${words.slice(0, MAX_ERROR_CHARS)}` };
}

const newQuickJs = () =>
  newQuickJSWASMModuleFromVariant(newVariant(variant, { wasmMemory: new WebAssembly.Memory(MEMORY_PAGES) }));

/**
 * Calls a function of `code` once for each JSON array in `calls`, each time in a fresh interpreter that has
 * no network, files or secrets. An outcome is `{ returned }` (JSON text, or null) or `{ fault }`.
 * `runGuarded(callback)` runs each call, and may throw to abort the whole program.
 */
export async function runProgram({ code, functionName, calls }, runGuarded = (callback) => callback()) {
  const script = asScript(code);
  const nextTurn = stepBudget();
  let quickJs;
  let crashes = 0;

  function runCall(args) {
    const turn = nextTurn();
    try {
      return callOnce(quickJs, [SANDBOX_GLOBALS, script, callSource(functionName, args)], turn.shouldStop);
    } catch (error) {
      const fault = faultFrom(error);
      if (fault === OUT_OF_MEMORY) {
        quickJs = null;
        crashes += 1;
      }
      return turn.isOver ? RAN_TOO_LONG : fault;
    }
  }

  async function outcomeOf(args) {
    if (crashes >= MAX_CRASHES) return OUT_OF_MEMORY;
    quickJs ??= await newQuickJs();
    return runGuarded(() => runCall(args));
  }

  const outcomes = [];
  for (const args of calls) outcomes.push(await outcomeOf(args));
  return outcomes;
}
