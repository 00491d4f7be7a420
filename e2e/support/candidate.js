import { button, expect, shown } from './fixtures.js';

/** With the camera on screen, makes the shortest take that the recorder allows. */
export async function recordTake(page) {
  await button(page, 'Record now').click();
  await button(page, 'Stop').click();
}

/** In the intro recorder: records and saves, which also applies when a job led here. */
export async function recordIntro(page) {
  await recordTake(page);
  await button(page, /^Save( and apply)?$/).click();
}

/** From the interview's first page, through the camera check, to its next question. */
export async function passCameraCheck(page) {
  await button(page, 'Check my camera').click();
  await button(page, /^(Start|Continue) interview$/).click();
}

/** From the dashboard to the next question of its video interview. */
export async function openInterview(page) {
  await button(page, /^(Record|Continue): Video interview$/).click();
  await passCameraCheck(page);
}

export async function recordAnswer(page) {
  await recordTake(page);
  await button(page, 'Use this answer').click();
}

/** From the dashboard to "Interview submitted". */
export async function completeInterview(page, questionCount) {
  await openInterview(page);
  for (let answered = 0; answered < questionCount; answered += 1) await recordAnswer(page);
  await button(page, 'Submit interview').click();
  await expect(shown(page, 'Interview submitted')).toBeVisible();
}

/** From the dashboard to Guest Entry. */
export const openAssessmentInvite = (page) => button(page, /^(Open|Continue): (?!Video interview$)/).click();
