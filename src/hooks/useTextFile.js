import { useToast } from '../context/ToastContext';
import { handOverTextFile } from '../lib/handOverTextFile';

// At four bytes a character, this still fits the 255 bytes that file systems allow a name.
const MAX_STEM_CHARS = 60;

// Names are made from titles that people typed.
function safeFileName(name) {
  const dot = name.lastIndexOf('.');
  const words = name.slice(0, dot).match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['foothold'];
  return [...words.join('-')].slice(0, MAX_STEM_CHARS).join('') + name.slice(dot);
}

/** A function that hands `{ name, text, mimeType }` to the user: by the share sheet, or as a download. */
export function useTextFile() {
  const toast = useToast();
  return (file) =>
    handOverTextFile({ ...file, name: safeFileName(file.name) }).catch(() =>
      toast('The file could not be saved. Check that there is free space.'),
    );
}
