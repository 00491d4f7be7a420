/** Each status as a Badge's props. */
export const JOB_STATUS_BADGES = {
  open: { label: 'Open', tone: 'good' },
  draft: { label: 'Draft', tone: 'gold' },
  closed: { label: 'Closed', tone: 'text' },
};
