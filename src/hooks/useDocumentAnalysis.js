import { useMutation } from '@tanstack/react-query';
import { useDocumentPicker } from './useDocumentPicker';

/** Picks a document and sends it to `read`. `retry` exists only while the same file could still succeed. */
export function useDocumentAnalysis(read, onRead) {
  const picker = useDocumentPicker();
  const { mutate, variables, error, isPending } = useMutation({
    mutationFn: ({ bytes }) => read(bytes),
    onSuccess: (result, { name }) => onRead({ ...result, fileName: name }),
    // The file's bytes leave memory with the screen.
    gcTime: 0,
  });

  async function upload() {
    const picked = await picker.pick();
    if (picked) mutate(picked);
  }

  return {
    upload,
    isPending,
    fileName: variables?.name,
    error: picker.error ?? error,
    retry: !picker.error && error?.isRetryable ? () => mutate(variables) : undefined,
  };
}
