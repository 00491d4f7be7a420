import { useMutation, useQueryClient } from '@tanstack/react-query';
import { requestResumeFeedback } from '../services/documents';

/** Asks for feedback on the profile's resume. The result arrives as the profile's `resume_feedback`. */
export function useResumeFeedback() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: requestResumeFeedback,
    onSuccess: (feedback) =>
      client.setQueryData(['profile'], (profile) => profile && { ...profile, resume_feedback: feedback }),
  });
}
