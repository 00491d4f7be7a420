import { useMutation, useQueryClient } from '@tanstack/react-query';
import { moveStage, readApplicant, readAssessmentsToSend, sendAssessment } from '../services/pipeline';
import { useRead } from './useRead';

const ANALYSIS_POLL_MS = 2500;

const keyOf = (applicationId) => ['applicant', applicationId];

const isBeingAnalysed = ({ intro_video: intro, interviews }) =>
  [intro, ...interviews.flatMap((interview) => interview.answers)].some(
    (video) => video?.analysis_status === 'pending',
  );

// Someone who asks for deletion goes from the saved copy too, which an error would leave on screen.
const nullWhenGone = (error) => (error.code === 'not_found' ? null : Promise.reject(error));

/** All that a recruiter knows of one application; null when it is no longer theirs to see. */
export const useApplicant = (applicationId) =>
  useRead({
    queryKey: keyOf(applicationId),
    queryFn: () => readApplicant(applicationId).catch(nullWhenGone),
    refetchInterval: ({ state }) => Boolean(state.data) && isBeingAnalysed(state.data) && ANALYSIS_POLL_MS,
  });

export const useAssessmentsToSend = (jobId) =>
  useRead({ queryKey: ['assessments-to-send', jobId], queryFn: () => readAssessmentsToSend(jobId) });

/** It succeeds only once the screen has the new stage, so that the next move starts from there. */
export function useMoveStage(applicationId) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (move) => moveStage({ applicationId, ...move }),
    onSuccess: () => client.refetchQueries({ queryKey: keyOf(applicationId) }),
  });
}

export const useSendAssessment = (applicationId) =>
  useMutation({ mutationFn: (assessmentId) => sendAssessment({ applicationId, assessmentId }) });
