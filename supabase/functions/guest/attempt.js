import { cleanText } from '../_shared/rules/cleanText.js';
import { MAX_NAME_CHARS } from '../_shared/rules/guestLimits.js';
import { array, object, string } from '../_shared/yup.js';
import { fields, guestAction } from './guestAction.js';

const { key, writer, revision, questionId, audioHash, durationSec } = fields;
const MAX_DRAFTS = 100;
const draft = object({
  questionId,
  revision,
  value: string().nullable(),
  audioHash: audioHash.nullable(),
  durationSec,
});

const saving = ({ thenSubmit }) =>
  guestAction({
    input: { key, writer, answers: array(draft.required()).max(MAX_DRAFTS).required() },
    run: ({ input, sql }) =>
      sql('guest_save', {
        p_writer: input.writer,
        p_submit: thenSubmit,
        p_answers: input.answers.map((answer) => ({
          questionId: answer.questionId,
          revision: answer.revision,
          value: answer.value && cleanText(answer.value),
          audioHash: answer.audioHash,
          durationSec: answer.durationSec,
        })),
      }),
  });

const settingDeletion = ({ isRequested }) =>
  guestAction({
    input: { key },
    run: ({ sql }) => sql('guest_set_deletion', { p_is_requested: isRequested }),
  });

export const attemptActions = {
  open: guestAction({ run: ({ sql }) => sql('guest_open') }),
  start: guestAction({
    input: {
      key,
      name: string().required(`Enter your name, in at most ${MAX_NAME_CHARS} characters.`),
      email: string().nullable(),
      identity: string().oneOf(['consented', 'declined', 'no_camera']).nullable(),
    },
    run: ({ input, sql }) =>
      sql('guest_start', {
        p_name: cleanText(input.name),
        p_email: input.email && cleanText(input.email),
        p_identity: input.identity,
      }),
  }),
  resume: guestAction({
    input: { key, writer: writer.notRequired() },
    run: ({ input, sql }) => sql('guest_resume', { p_writer: input.writer }),
  }),
  takeOver: guestAction({
    input: {
      key,
      claim: string()
        .matches(/^[!-~]{8,64}$/, 'claim must be 8 to 64 characters.')
        .required(),
      expectedWriter: writer.min(0).notRequired(),
    },
    run: ({ input, sql }) =>
      sql('guest_take_over', { p_claim: input.claim, p_expected_writer: input.expectedWriter }),
  }),
  save: saving({ thenSubmit: false }),
  submit: saving({ thenSubmit: true }),
  requestDeletion: settingDeletion({ isRequested: true }),
  cancelDeletion: settingDeletion({ isRequested: false }),
};
