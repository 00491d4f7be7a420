import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { newRecruiter } from './accounts.js';
import { newAssessment, newInvite } from './assessments.js';
import { answerInterview, applyTo, newApplicant } from './candidates.js';
import { startGuest } from './guests.js';
import { newJob } from './jobs.js';
import { advanceTo } from './pipeline.js';
import { newSlot } from './slots.js';

const uniqueName = (first) => `${first} ${randomUUID().slice(0, 13)}`;

const blankPhoto = (background) =>
  sharp({ create: { width: 64, height: 64, channels: 3, background } })
    .jpeg()
    .toBuffer();

async function takeAssessment(token, name, email) {
  const taker = await startGuest(token, { name, email, identity: 'consented' });
  await taker.sendPhoto('selfie', await blankPhoto('gray'));
  await taker.speak('spoken');
  await taker.submit([{ questionId: 'written', value: `Written by ${name}` }]);
  await taker.answer('written', `Sent late by ${name}`);
  return { ...taker, email };
}

/** A recruiter, a candidate and a guest who between them have made every kind of row and file. */
export async function newHiringRound() {
  const [recruiter, candidate] = await Promise.all([
    newRecruiter({ name: uniqueName('Rita'), employerName: uniqueName('Northwind') }),
    newApplicant({ name: uniqueName('Amara') }),
  ]);
  const job = await newJob(recruiter, { description: uniqueName('Duties') });
  const assessment = await newAssessment(recruiter, {
    jobId: job.id,
    mode: 'verified',
    title: uniqueName('Check'),
  });
  const application = await applyTo(candidate, job.id);
  const { interview, invite } = await advanceTo(recruiter, application.id, 'Assessment', {
    assessmentId: assessment.id,
  });
  const person = { name: uniqueName('Luis'), email: `${randomUUID()}@example.test` };
  const guestInvite = await newInvite(recruiter, assessment, person);
  const slotId = randomUUID();
  const [guest, taker] = await Promise.all([
    takeAssessment(guestInvite.token, person.name, person.email),
    takeAssessment(invite.token, candidate.name),
    answerInterview(candidate, interview.id),
    newSlot(recruiter, application.id, { id: slotId, notes: `Notes on ${candidate.name}` }),
  ]);
  return { recruiter, candidate, job, assessment, application, interview, guestInvite, slotId, guest, taker };
}
