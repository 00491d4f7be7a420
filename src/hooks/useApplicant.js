import { useMutation, useQueryClient } from '@tanstack/react-query';
import { moveStage, readApplicant, readAssessmentsToSend, sendAssessment } from '../services/pipeline';
import { useRead } from './useRead';

const ANALYSIS_POLL_MS = 2500;

const keyOf = (applicationId) => ['applicant', applicationId];

const isBeingAnalysed = ({ intro_video: intro, interviews }) =>
  [intro, ...interviews.flatMap((interview) => interview.answers)].some(
    (video) => video?.analysis_status === 'pending',
  );

/** The recruiter's view of `applicationId`. Polls while a video analysis is pending. */
export const useApplicant = (applicationId) =>
  useRead({
    queryKey: keyOf(applicationId),
    queryFn: () => readApplicant(applicationId),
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
