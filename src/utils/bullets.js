const BULLET = /^\s*(?:•\s*|[-*–]\s+)/;
const LIST_NUMBER = /^\s*\d+[.)]\s+/;

export const hasBullet = (line) => BULLET.test(line);

/** A line of a pasted list, without its "•", "-" or "1." */
export const withoutBullet = (line) => line.replace(hasBullet(line) ? BULLET : LIST_NUMBER, '');
