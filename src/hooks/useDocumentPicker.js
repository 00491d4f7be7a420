import { getDocumentAsync } from 'expo-document-picker';
import { useState } from 'react';
import { DOCUMENT_TYPES, documentKind, fileRefusal, MAX_DOCUMENT_BYTES } from '../domain/documents';
import { AppError } from '../domain/errors';
import { pickedBytes } from '../lib/pickedBytes';

async function chooseDocument() {
  const { canceled, assets } = await getDocumentAsync({ type: Object.values(DOCUMENT_TYPES), base64: false });
  if (canceled) return null;
  const [asset] = assets;
  // Refused before it is read, so that a huge file never fills the phone's memory.
  if (asset.size > MAX_DOCUMENT_BYTES) throw fileRefusal('file_too_large');
  const bytes = await pickedBytes(asset);
  const extension = documentKind(new Uint8Array(bytes));
  const { name, uri } = asset;
  return { name, uri, size: bytes.byteLength, extension, mimeType: DOCUMENT_TYPES[extension], bytes };
}

/** `pick()` resolves to a checked PDF or DOCX, or to null: cancelled, or refused with the cause in `error`. */
export function useDocumentPicker() {
  const [error, setError] = useState(null);

  async function pick() {
    setError(null);
    try {
      return await chooseDocument();
    } catch (failure) {
      setError(failure instanceof AppError ? failure : fileRefusal('file_unopened'));
      return null;
    }
  }

  return { pick, error };
}
