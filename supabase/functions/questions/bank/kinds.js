/** `right` is one option, or a list for "choose all that apply". Options are shuffled when a question is dealt. */
export const choice = (prompt, right, wrong) => ({ type: 'mcq', prompt, right: [right].flat(), wrong });

export const written = (prompt, keyPoints) => ({ type: 'written', prompt, keyPoints });

export const spoken = (prompt, keyPoints) => ({ type: 'spoken', prompt, keyPoints });

function testCase(text) {
  const [args, expected] = text.split(' → ');
  return { args: `[${args}]`, expected };
}

/** Each case is "arguments → result" in JSON. The taker sees the first as the example. */
export const coding = (signature, task, cases) => ({
  type: 'coding',
  prompt: `Write the JavaScript function ${signature}. ${task}`,
  language: 'javascript',
  functionName: signature.split('(')[0],
  starterCode: `function ${signature} {\n  \n}\n`,
  testCases: cases.map(testCase),
});
