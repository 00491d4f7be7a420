/** The database enforces this; here it only words what people are told. */
export const DAYS_TO_CANCEL_DELETION = 7;

export const purgeTimeOf = (requestedAt) =>
  new Date(requestedAt).getTime() + DAYS_TO_CANCEL_DELETION * 86_400_000;
