import { newRecruiter } from '../../dev/testing/accounts.js';
import { applyTo, newApplicant } from '../../dev/testing/candidates.js';
import { newJob } from '../../dev/testing/jobs.js';
import { newSlot } from '../../dev/testing/slots.js';
import { button, expect, shown, test } from '../support/fixtures.js';
import { LONG_NAME, LONG_TITLE } from '../support/longContent.js';
import { picture, pictureLoadingAndFailed } from '../support/pictures.js';

const DAY = '2040-01-12';

async function fillCalendar() {
  const recruiter = await newRecruiter();
  async function meet(name, title, ...slots) {
    const { id } = await applyTo(
      await newApplicant({ name, resume: false }),
      (await newJob(recruiter, { title })).id,
    );
    return Promise.all(slots.map((slot) => newSlot(recruiter, id, slot)));
  }
  const [[slot], [longSlot]] = await Promise.all([
    meet('Amara Okafor', 'Frontend Developer', {
      startsAt: `${DAY}T09:30Z`,
      notes: 'Ask about the React migration.',
    }),
    meet(
      LONG_NAME,
      LONG_TITLE,
      { startsAt: `${DAY}T13:00Z`, durationMin: 120 },
      { startsAt: '2040-01-17T09:00Z' },
    ),
    meet('Jonas Weber', 'Support Lead', { startsAt: `${DAY}T12:45Z`, type: 'recorded', durationMin: 30 }),
  ]);
  return { recruiter, slot, longSlot };
}

test('the calendar', async ({ newPhone }) => {
  const page = await newPhone({ account: (await fillCalendar()).recruiter });
  await pictureLoadingAndFailed(page, `/calendar?day=${DAY}`, 'calendar');
  await button(page, 'Retry').click();
  await expect(shown(page, 'Jonas Weber')).toBeVisible();
  await picture(page, 'calendar');
  await page.getByRole('radio', { name: 'Day', exact: true }).click();
  await picture(page, 'calendar-day');
  await page.goto('/calendar');
  await expect(shown(page, 'No interviews on this day.')).toBeVisible();
  await picture(page, 'calendar-empty');
});

test('an interview', async ({ newPhone }) => {
  const { recruiter, slot, longSlot } = await fillCalendar();
  const page = await newPhone({ account: recruiter });
  await pictureLoadingAndFailed(page, `/calendar/slot?slotId=${slot.id}`, 'slot');
  await button(page, 'Retry').click();
  await expect(button(page, 'Reschedule')).toBeVisible();
  await picture(page, 'slot');
  await button(page, 'Message Amara').click();
  await picture(page, 'slot-message');
  await page.goto(`/calendar/slot?slotId=${longSlot.id}`);
  await expect(button(page, 'Reschedule')).toBeVisible();
  await picture(page, 'slot-long');
  await button(page, 'Cancel interview').click();
  await picture(page, 'slot-cancelling');

  await page.goto(`/calendar/slot?day=${DAY}`);
  await button(page, 'Candidate: Choose a candidate').click();
  const jonas = page.getByRole('radio', { name: /Jonas Weber/ });
  await expect(jonas).toBeVisible();
  await picture(page, 'slot-candidates');
  await jonas.click();
  await expect(button(page, 'Schedule anyway')).toBeVisible();
  await picture(page, 'slot-form');
});
