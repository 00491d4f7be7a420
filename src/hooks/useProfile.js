import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useSession } from '../context/SessionContext';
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

/** `upload()` opens the picker and makes the chosen file the resume. `retry` is there when it can help. */
export function useResumeUpload(onSaved) {
  const { userId } = useSession();
  const client = useQueryClient();
  const picker = useDocumentPicker();
  const { mutate, reset, variables, isPending, error } = useMutation({
    mutationFn: (document) => saveResume(userId, document),
    onSuccess: () => client.invalidateQueries({ queryKey }).then(onSaved),
  });
  async function upload() {
    reset();
    const document = await picker.pick();
    if (document) mutate(document);
  }
  const retry = error?.isRetryable ? () => mutate(variables) : undefined;
  return { upload, retry, isPending, error: error ?? picker.error };
}
