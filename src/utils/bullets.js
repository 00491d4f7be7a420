/** A line of a pasted list, without its "•", "-" or "1." */
export const withoutBullet = (line) => line.replace(/^\s*(?:•|(?:[-*–]|\d+[.)])\s)/, '');
