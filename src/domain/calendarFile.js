import ical from 'ical-generator';
import { meetingLink, slotEnd } from './slots';

/** A slot as an .ics file, for either side. Notes stay out, because such files get forwarded. */
export function calendarFile(slot) {
  const kind = slot.type === 'live' ? 'Interview' : 'Recorded interview';
  const otherSide = slot.candidateName ?? slot.employerName;
  const event = {
    id: slot.id,
    sequence: slot.revision,
    start: new Date(slot.startsAt),
    end: slotEnd(slot),
    summary: `${kind} with ${otherSide}: ${slot.jobTitle}`,
    location: slot.place || null,
    description: meetingLink(slot),
  };
  const calendar = ical({ prodId: '//Foothold//Interviews//EN', events: [event] });
  return { name: `Interview ${otherSide}.ics`, text: `${calendar}\r\n`, mimeType: 'text/calendar' };
}
