import { callSql } from './client';

export const readOwnInterview = (requestId) => callSql('own_interview', { p_request_id: requestId });

export const countTakes = ({ requestId, index, started, finished }) =>
  callSql('count_interview_takes', {
    p_request_id: requestId,
    p_question_index: index,
    p_started: started,
    p_finished: finished,
  });

export const saveInterviewAnswer = (key, { requestId, index, recording, wasInterrupted }) =>
  callSql('save_interview_answer', {
    p_request_id: requestId,
    p_question_index: index,
    p_key: key,
    p_duration_sec: recording.durationSec,
    p_was_interrupted: wasInterrupted,
  });

export const submitInterview = ({ requestId }) => callSql('submit_interview', { p_request_id: requestId });
