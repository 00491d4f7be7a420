import { runProgram } from './runProgram.js';

self.onmessage = async ({ data }) => {
  self.postMessage('started');
  self.postMessage(await runProgram(data));
};
