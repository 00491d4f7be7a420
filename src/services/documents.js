import { callFunction } from './client';

// Longer than the server waits for an operator's model, so that its verdict arrives.
const ANALYSIS_TIMEOUT_MS = 150_000;

const ask = (input, file) => callFunction('documents', input, { file, timeoutMs: ANALYSIS_TIMEOUT_MS });

export const requestResumeFeedback = () => ask({ action: 'resumeFeedback' });
export const readResumeInsights = (bytes) => ask({ action: 'resumeInsights' }, bytes);
export const readJobDescription = (bytes) => ask({ action: 'readJob' }, bytes);
export const draftJob = ({ title, keyPoints }) =>
  ask({ action: 'draftJob', title: title.trim(), keyPoints: keyPoints.trim() });
