import { defaultDueDate, interviewRequestRules, STAGES } from '../_shared/rules/stages.js';
import { serveActions } from '../_shared/serveActions.js';
import { callSql } from '../_shared/supabase.js';
import { uuidField } from '../_shared/uuidField.js';
import { array, object, string } from '../_shared/yup.js';

const stage = string().required().oneOf(STAGES);

const moveStage = ({ input, user }) =>
  callSql('move_stage', {
    p_recruiter_id: user.id,
    p_application_id: input.applicationId,
    p_from: input.from,
    p_to: input.to,
    p_due_at: input.interview?.dueAt ?? defaultDueDate(),
    p_questions: input.interview?.questions?.map((question) => question.trim()),
    p_assessment_id: input.assessmentId,
  });

const sendAssessment = ({ input, user }) =>
  callSql('send_assessment', {
    p_recruiter_id: user.id,
    p_application_id: input.applicationId,
    p_assessment_id: input.assessmentId,
  });

serveActions({
  move: {
    caller: 'recruiter',
    input: object({
      applicationId: uuidField.required(),
      from: stage,
      to: stage,
      interview: interviewRequestRules({ array, object, string }),
      assessmentId: uuidField,
    }),
    run: moveStage,
  },
  sendAssessment: {
    caller: 'recruiter',
    input: object({ applicationId: uuidField.required(), assessmentId: uuidField.required() }),
    run: sendAssessment,
  },
});
