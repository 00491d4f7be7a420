import { act, renderHook } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { useDocumentPicker } from './useDocumentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

async function choose(content, asset) {
  File.mockReset().mockImplementation(() => ({
    arrayBuffer: async () => Uint8Array.from(content, (sign) => sign.charCodeAt()).buffer,
  }));
  getDocumentAsync.mockResolvedValue(
    asset
      ? { canceled: false, assets: [{ name: 'cv.docx', uri: 'file:///cache/cv', ...asset }] }
      : { canceled: true, assets: null },
  );
  const { result } = renderHook(useDocumentPicker);
  const picked = await act(result.current.pick);
  return { picked, error: result.current.error };
}

test('reads the chosen file, and takes its type from its content', async () => {
  const { picked } = await choose('%PDF-1.7', {});
  expect(File).toHaveBeenCalledWith('file:///cache/cv');
  expect(picked).toMatchObject({ name: 'cv.docx', extension: 'pdf', mimeType: 'application/pdf', size: 8 });
});

test('cancelling is no error', async () => {
  expect(await choose('')).toEqual({ picked: null, error: null });
});

test('an oversized file is refused unread', async () => {
  const { error } = await choose('%PDF-1.7', { size: 6_000_000 });
  expect(error.message).toContain('5 MB');
  expect(File).not.toHaveBeenCalled();
});

test.each([
  ['', 'file_empty'],
  ['plain text', 'file_wrong_type'],
  ['\xd0\xcf\x11\xe0', 'file_old_word'],
  [null, 'file_unopened'],
])('the content %j is refused as %s', async (content, code) => {
  expect(await choose(content, {})).toMatchObject({ picked: null, error: { code } });
});
