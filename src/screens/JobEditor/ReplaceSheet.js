import { ConfirmSheet } from '../../components/ConfirmSheet';
import { nameParts } from './partNames';

export function ReplaceSheet({ parts, onReplace, onKeep }) {
  return (
    <ConfirmSheet
      kind="main"
      title="Replace what you wrote?"
      message={`You have already filled in ${nameParts(parts)}. Empty fields are filled either way.`}
      confirmLabel="Replace"
      cancelLabel="Keep mine"
      onConfirm={onReplace}
      onClose={onKeep}
    />
  );
}
