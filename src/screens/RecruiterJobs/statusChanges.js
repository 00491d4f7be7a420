/** What can be done to a job in each status. A change with no `to` deletes it. */
export const STATUS_CHANGES = {
  open: {
    verb: 'Close',
    to: 'closed',
    kind: 'danger',
    effect:
      'It leaves the search and takes no new applications. You keep its applicants, and you can reopen it.',
    done: 'Job closed',
  },
  closed: {
    verb: 'Reopen',
    to: 'open',
    kind: 'main',
    effect: 'Candidates can find it and apply again.',
    done: 'Job reopened',
  },
  draft: {
    verb: 'Delete',
    kind: 'danger',
    effect: 'The draft cannot be brought back.',
    done: 'Draft deleted',
  },
};
