import { addBusinessDays } from 'date-fns/addBusinessDays';
import { parse } from 'date-fns/parse';
import { must } from '../testing/calls.js';
import { sql } from '../testing/database.js';
import { newSlot } from '../testing/slots.js';

const OFFICE = 'Northwind Labs, Torstraße 12, Berlin. Ring at the second floor.';
const CLINIC = 'Harbor Health, 4 Canal Street, Manchester';

// Each is working days from today, the time, the candidate's first name, the job and the slot's other fields.
const WEEK = {
  recruiter: [
    [
      -1,
      '14:00',
      'Luis',
      'Frontend Developer',
      { ended: 'done', notes: 'Strong on testing. Free from March.' },
    ],
    [0, '10:30', 'Daniel', 'Frontend Developer', { notes: 'Ask how he would speed up the booking screen.' }],
    [0, '15:00', 'Tomasz', 'Support Lead', { type: 'recorded', durationMin: 30 }],
    [1, '11:00', 'Amara', 'Frontend Developer', { durationMin: 60, notes: 'Pairing session with the team.' }],
    [2, '09:30', 'Hannah', 'Support Lead', { place: OFFICE }],
    [2, '16:00', 'Priya', 'Data Analyst', { ended: 'cancelled' }],
    [3, '13:00', 'Mei', 'Product Designer', { durationMin: 60, notes: 'Portfolio walk-through.' }],
    [4, '10:00', 'Priya', 'Data Analyst', { place: OFFICE }],
  ],
  companyRecruiter: [
    [0, '13:30', 'Grace', 'Registered Nurse', { place: CLINIC }],
    [2, '10:00', 'Sofía', 'Physiotherapist', { place: CLINIC, durationMin: 30 }],
  ],
};

async function fillWeek(recruiter, interviews) {
  const applications = await sql(
    `select application.id, split_part(candidate.name, ' ', 1) as first_name, job.title
     from applications application
     join users candidate on candidate.id = candidate_id join jobs job on job.id = job_id
     where job.recruiter_id = $1 and stage <> 'Rejected'
       and not exists (select from interview_slots where recruiter_id = $1)`,
    [recruiter.id],
  );
  for (const [daysAhead, time, firstName, title, { ended, ...slot }] of interviews) {
    const application = applications.find((row) => row.first_name === firstName && row.title === title);
    if (!application) continue;
    const startsAt = parse(time, 'HH:mm', addBusinessDays(Date.now(), daysAhead));
    const { id } = await newSlot(recruiter, application.id, { startsAt, ...slot });
    if (ended) await must(recruiter.client.rpc('end_slot', { p_id: id, p_status: ended }));
  }
}

export async function seed(accounts) {
  await Promise.all(Object.entries(WEEK).map(([login, interviews]) => fillWeek(accounts[login], interviews)));
}
