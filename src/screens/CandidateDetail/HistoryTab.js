import { mdiTimerCheckOutline, mdiTimerOutline, mdiVideoCheckOutline } from '@mdi/js';
import { ListBlock } from '../../components/ListBlock';
import { Section } from '../../components/Section';
import { SlotRow } from '../../components/SlotRow';
import { StageHistory } from '../../components/StageHistory';
import { useGo } from '../../hooks/useGo';

function eventsOf({ history, interviews, assessments }) {
  const interviewEvents = interviews.map((interview) => ({
    title: interview.is_late ? 'Interview submitted late' : 'Interview submitted',
    icon: mdiVideoCheckOutline,
    at: interview.submitted_at,
  }));
  const assessmentEvents = assessments.flatMap(({ title: detail, ...invite }) => [
    { title: 'Assessment sent', icon: mdiTimerOutline, at: invite.created_at, detail },
    { title: 'Assessment submitted', icon: mdiTimerCheckOutline, at: invite.submitted_at, detail },
  ]);
  return [...history, ...interviewEvents, ...assessmentEvents].filter((event) => event.at);
}

export function HistoryTab({ applicant }) {
  const go = useGo();
  return (
    <>
      {applicant.slots.length > 0 && (
        <Section title="In your calendar">
          <ListBlock>
            {applicant.slots.map(({ jobTitle, ...slot }) => (
              <SlotRow
                key={slot.id}
                showDay
                slot={slot}
                onPress={() => go.to('SlotEditor', { slotId: slot.id })}
              />
            ))}
          </ListBlock>
        </Section>
      )}
      <Section title="So far">
        <StageHistory entries={eventsOf(applicant)} />
      </Section>
    </>
  );
}
