import { isToday } from 'date-fns/isToday';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { setHours } from 'date-fns/setHours';
import { object, string } from 'yup';
import { minutesField } from './assessmentNumbers';
import { dayAfter, dayFrom } from './calendar';
import { textUpTo } from './textFields';

const DURATION_MIN = { least: 5, most: 480, usual: 45 };
const MAX_PLACE_CHARS = 1000;
const MAX_NOTES_CHARS = 2000;
const USUAL_HOUR = 10;

export const durationField = minutesField(DURATION_MIN.least, DURATION_MIN.most);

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
