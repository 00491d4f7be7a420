/** A share of a question's points, rounded down to a tenth so that only a complete answer gets them all. */
export const pointsFor = (share, points) => Math.floor(share * points * 10 + 1e-6) / 10;

export const shortened = (text, maxChars = 80) =>
  text.length > maxChars ? `${text.slice(0, maxChars - 1).toWellFormed()}…` : text;
