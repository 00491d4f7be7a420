import { runProgram } from './runProgram.js';

self.onmessage = async ({ data }) => self.postMessage(await runProgram(data));
