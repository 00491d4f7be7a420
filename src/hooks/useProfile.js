import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useSession } from '../context/SessionContext';
import { requestResumeFeedback } from '../services/documents';
import { readProfile, saveProfile, saveResume } from '../services/profile';
import { useDocumentPicker } from './useDocumentPicker';
import { useRead } from './useRead';

const queryKey = ['profile'];

/** The signed-in candidate's row of candidate_profiles. */
export function useProfile() {
  const { userId } = useSession();
  return useRead({ queryKey, queryFn: () => readProfile(userId) });
}

/** `mutate(columns)` changes those columns of the profile. */
export function useSaveProfile() {
  const { userId } = useSession();
  const client = useQueryClient();
  return useMutation({
    mutationFn: (columns) => saveProfile(userId, columns),
    onSuccess: (profile) => client.setQueryData(queryKey, profile),
  });
}

/**
 * `upload()` opens the picker and makes the chosen file the resume. If one exists, `replacePrompt` first holds
 * ReplaceResumeSheet's props. `retry` is defined when the error is retryable.
 */
export function useResumeUpload(onSaved) {
  const { userId } = useSession();
  const client = useQueryClient();
  const picker = useDocumentPicker();
  const [replacement, setReplacement] = useState(null);
  const { mutate, reset, variables, isPending, error } = useMutation({
    mutationFn: (document) => saveResume(userId, document),
    onSuccess: () => client.invalidateQueries({ queryKey }).then(onSaved),
  });

  async function upload() {
    reset();
    const document = await picker.pick();
    if (!document) return;
    if (client.getQueryData(queryKey).resume_key) setReplacement(document);
    else mutate(document);
  }

  const replacePrompt = replacement && {
    fileName: replacement.name,
    onConfirm() {
      setReplacement(null);
      mutate(replacement);
    },
    onClose: () => setReplacement(null),
  };
  const retry = error?.isRetryable ? () => mutate(variables) : undefined;
  return { upload, replacePrompt, retry, isPending, error: error ?? picker.error };
}

/** Asks for feedback on the profile's resume. The result arrives as the profile's `resume_feedback`. */
export function useResumeFeedback() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: requestResumeFeedback,
    onSuccess: (feedback) =>
      client.setQueryData(queryKey, (profile) => profile && { ...profile, resume_feedback: feedback }),
  });
}
