/** An upload with the same id as one that waits takes its place in the queue. */
export const uploadId = ({ kind, jobId, requestId, index }) =>
  [kind, jobId, requestId, index].filter((part) => part !== undefined).join('/');

/** The queue's entry for `{ kind, jobId?, requestId?, index? }`, if it has not arrived yet. */
export const findUpload = (entries, upload) => entries.find(({ id }) => id === uploadId(upload));

export const applicationTo = ({ id, title, employerName }) => ({
  kind: 'application',
  jobId: id,
  jobTitle: title,
  employerName,
});

const DESCRIPTIONS = {
  intro: () => ({ title: 'Intro video' }),
  application: ({ jobTitle, employerName }) => ({ title: jobTitle ?? 'Application', subtitle: employerName }),
  answer: ({ index, employerName }) => ({ title: `Interview answer ${index + 1}`, subtitle: employerName }),
  submission: ({ employerName }) => ({ title: 'Video interview', subtitle: employerName }),
};

export const describeUpload = (upload) => DESCRIPTIONS[upload.kind](upload);

/** Counts of takes travel in the queue too, but are nothing that the candidate sent. */
export const isShownUpload = ({ kind }) => kind in DESCRIPTIONS;
