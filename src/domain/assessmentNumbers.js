import { number, object } from 'yup';

export const MAX_MINUTES = 180;

const plain = (typed) => String(typed).normalize('NFKC').trim().toLowerCase().replace(',', '.');

function readMinutes(text) {
  const [, hours = 0, minutes = 0] = /^(\d+):([0-5]\d)$/.exec(text) ??
    /^\+? *(?:(\d*\.?\d+) *h(?:ours?|rs?)?\.?)? *(?:(\d*\.?\d+) *(?:m|mins?|minutes?)?\.?)?$/.exec(text) ?? [
      text,
      NaN,
    ];
  return Math.round(hours * 60) + Number(minutes);
}

const readPoints = (text) => Number(/^(\d*\.?\d+) *(?:pts?|points?)?$/.exec(text)?.[1]);

const typedNumber = (read, least, most, message) =>
  number()
    .transform((_value, typed) => (plain(typed) ? read(plain(typed)) : undefined))
    .typeError(message)
    .required(message)
    .min(least, message)
    .max(most, message);

/** Whole minutes, as people type them: "45", "45 min", "1.5 h", "1h30" or "1:30". */
export const minutesField = (minimum, maximum = MAX_MINUTES) =>
  typedNumber(readMinutes, minimum, maximum, `Enter ${minimum} to ${maximum} minutes.`).integer(
    'Use whole minutes.',
  );

export const wholeNumberField = (least, most) => {
  const message = `Enter a whole number from ${least} to ${most}.`;
  return typedNumber(readPoints, least, most, message).integer(message);
};

export const addedTimeForm = object({ minutes: minutesField(1) });
export const extraTimeForm = object({ minutes: minutesField(0) });

/** A score out of `points`: "3.5", "3,5", "3 points" or "3/5". */
export function scoreForm(points) {
  const readScore = (text) => readPoints(text.replace(new RegExp(`(/|out of|of) *${points}$`), '').trim());
  return object({ score: typedNumber(readScore, 0, points, `Enter a score from 0 to ${points}.`) });
}
