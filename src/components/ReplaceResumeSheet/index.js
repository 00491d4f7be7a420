import { ConfirmSheet } from '../ConfirmSheet';

export function ReplaceResumeSheet({ fileName, onConfirm, onClose }) {
  return (
    <ConfirmSheet
      title="Replace your resume?"
      message={`“${fileName}” takes the place of your resume and its feedback. Applications that you have sent keep the old one.`}
      confirmLabel="Replace it"
      cancelLabel="Keep the old one"
      kind="main"
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
