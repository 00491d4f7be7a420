import { useMutation } from '@tanstack/react-query';
import { openInBrowser } from '../lib/openInBrowser';
import { signedUrlOf } from '../services/files';

// The SDK encodes a download's name twice, which only plain characters survive.
function wordFileName(name) {
  const stem = name.normalize('NFD').replace(/\p{M}|\.\w+$/gu, '');
  return `${stem.match(/\w+/g)?.join('-') ?? 'resume'}.docx`;
}

function openResume({ key, name }) {
  const download = key.endsWith('.docx') ? wordFileName(name) : undefined;
  return openInBrowser(() => signedUrlOf('resumes', key, { download }));
}

/** `mutate({ key, name })` shows a PDF in the browser, and downloads a DOCX. */
export const useOpenResume = () => useMutation({ mutationFn: openResume });
