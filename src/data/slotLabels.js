const BADGES = {
  live: { label: 'Live', tone: 'info' },
  recorded: { label: 'Recorded', tone: 'text' },
  done: { label: 'Done', tone: 'good' },
  cancelled: { label: 'Cancelled', tone: 'bad' },
};

/** A slot's type while it is ahead, and how it ended afterwards, as a Badge's props. */
export const slotBadge = ({ type, status }) => BADGES[status] ?? BADGES[type];
