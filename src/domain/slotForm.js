import { isToday } from 'date-fns/isToday';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { setHours } from 'date-fns/setHours';
import { number, object, string } from 'yup';
import { dayAfter, dayFrom } from './calendar';
import { textUpTo } from './jobForm';

const DURATION_MIN = { least: 5, most: 480, usual: 45 };
const MAX_PLACE_CHARS = 1000;
const MAX_NOTES_CHARS = 2000;
const USUAL_HOUR = 10;

const DURATION_RULE = `Enter ${DURATION_MIN.least} to ${DURATION_MIN.most} minutes.`;
const HOURS_AND_MINUTES = /^(?:(\d+(?:\.\d+)?)(?:h[a-z]*|:))?(?:(\d+)(?:m[a-z]*)?)?$/;

/** The minutes in "45", "45 min", "1.5h" or "1:30", or NaN. */
function parseMinutes(text) {
  const [whole, hours = 0, minutes = 0] =
    HOURS_AND_MINUTES.exec(`${text}`.toLowerCase().replace(/\s/g, '').replace(',', '.')) ?? [];
  return whole ? Math.round(hours * 60 + Number(minutes)) : NaN;
}

export const durationField = number()
  .transform((_, text) => parseMinutes(text))
  .typeError(DURATION_RULE)
  .required(DURATION_RULE)
  .min(DURATION_MIN.least, DURATION_RULE)
  .max(DURATION_MIN.most, DURATION_RULE);

export const slotSchema = object({
  applicationId: string().required('Choose whom the interview is with.'),
  durationMin: durationField,
  place: textUpTo(MAX_PLACE_CHARS).when('type', {
    is: 'live',
    then: (place) => place.required('A live interview needs a place or a meeting link.'),
    otherwise: () => string(),
  }),
  notes: textUpTo(MAX_NOTES_CHARS),
});

function suggestedStart({ day, hour }) {
  const date = day ? dayFrom(day) : dayAfter(Date.now());
  if (/^\d\d?$/.test(hour)) return setHours(date, Number(hour));
  if (!isToday(date)) return setHours(date, USUAL_HOUR);
  return roundToNearestMinutes(Date.now(), { nearestTo: 30, roundingMethod: 'ceil' });
}

/** A new interview's values, at the `day` and `hour` that the calendar was on, if any. */
export const blankSlot = (when) => ({
  applicationId: '',
  type: 'live',
  startsAt: suggestedStart(when).toISOString(),
  durationMin: String(DURATION_MIN.usual),
  place: '',
  notes: '',
});
