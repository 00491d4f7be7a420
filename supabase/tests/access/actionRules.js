import { hashOf, newKey } from '../../../dev/testing/guests.js';
import { toneWav } from '../../../dev/testing/sound.js';

const recording = toneWav();

/**
 * Each Edge Function's actions: `[who, input, file]`. `who` is anyone with a link, the attempt's taker,
 * the worker, anyone in a role, or the recruiter who owns the row that the input names.
 */
export const actionRules = ({ application, assessment, job }) => ({
  'analyse-video': { analyse: ['worker'] },
  documents: {
    readResume: ['worker'],
    resumeFeedback: ['candidate'],
    resumeInsights: ['recruiter'],
    readJob: ['recruiter'],
    draftJob: ['recruiter'],
  },
  'face-check': { compare: ['worker'] },
  guest: {
    open: ['link'],
    start: ['link', { key: newKey(), name: 'Anyone', email: 'anyone@example.test' }],
    resume: ['taker'],
    takeOver: ['taker', { claim: newKey() }],
    save: ['taker', { answers: [] }],
    submit: ['taker', { answers: [] }],
    audioLink: ['taker', { questionId: 'spoken' }],
    uploadAudio: [
      'taker',
      { questionId: 'spoken', revision: 9, audioHash: hashOf(recording), mimeType: 'audio/wav' },
      recording,
    ],
    uploadPhoto: ['taker', { kind: 'selfie' }, Uint8Array.of(0xff, 0xd8, 0xff)],
    requestDeletion: ['taker'],
    cancelDeletion: ['taker'],
    expirePhotos: ['worker'],
    queueScoring: ['worker'],
    ping: ['worker'],
  },
  pipeline: {
    move: ['owner', { applicationId: application.id, from: 'Assessment', to: 'Hired' }],
    sendAssessment: ['owner', { applicationId: application.id, assessmentId: assessment.id }],
  },
  places: { cityAt: ['candidate'] },
  purge: { account: ['worker'], guest: ['worker'] },
  questions: { generate: ['recruiter'], engines: ['worker'] },
  ranking: { rank: ['owner', { filters: { jobId: job.id } }] },
  'run-code': { run: ['worker'] },
  'score-answer': { score: ['worker'] },
  worker: { tick: ['worker'] },
});
