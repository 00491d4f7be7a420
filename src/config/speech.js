export const SPEECH_BITS_PER_SEC = 48_000;

const REST_IS_OPEN = 'You can still answer every other kind of question.';

export const microphoneProblems = {
  denied: {
    title: 'The microphone is blocked',
    message: `Foothold needs it only for spoken answers. ${REST_IS_OPEN}`,
  },
  missing: {
    title: 'No microphone was found',
    message: `Spoken answers need one that no other app is using. ${REST_IS_OPEN}`,
  },
};
