import { formatDay, formatZonedClock } from '../utils/time';
import { countOf } from '../utils/words';

/** What the server holds, as `{ label, value }` lines. */
export function receiptFacts({
  answeredCount,
  questionCount,
  uploadingCount,
  lateCount,
  submittedAt,
  employerName,
  reference,
}) {
  return [
    { label: 'Received', value: `${answeredCount} of ${countOf(questionCount, 'answer')}` },
    uploadingCount > 0 && { label: 'Still to arrive', value: countOf(uploadingCount, 'recording') },
    lateCount > 0 && { label: 'Kept apart', value: countOf(lateCount, 'late answer') },
    { label: 'Submitted', value: `${formatDay(submittedAt)}, ${formatZonedClock(submittedAt)}` },
    { label: 'Sent to', value: employerName },
    { label: 'Reference', value: reference },
  ].filter(Boolean);
}

export const receiptText = (receipt) =>
  [
    `Foothold receipt: ${receipt.title}`,
    `Name: ${receipt.name}`,
    ...receiptFacts(receipt).map(({ label, value }) => `${label}: ${value}`),
  ].join('\n');
