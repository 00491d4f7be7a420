import { facePictures } from '../dev/testing/faces.js';
import { startGuest } from '../dev/testing/guests.js';
import { INPUT_HEADER } from '../supabase/functions/_shared/rules/transport.js';
import {
  consentBox,
  identityCheck,
  openCamera,
  pointCameras,
  reachConsent,
  storedCheck,
} from './support/faceCheck.js';
import { button, expect, shown, test } from './support/fixtures.js';
import {
  anAssessment,
  answerBox,
  expectSaved,
  GUEST_CALLS,
  pressStart,
  submitAnswers,
} from './support/guest.js';

const verified = () => anAssessment({ mode: 'verified' });
const photoSizes = (page) =>
  identityCheck(page)
    .locator('img')
    .evaluateAll((images) => images.map((image) => `${image.naturalWidth}x${image.naturalHeight}`));

test('a guest consents, retakes a photo and starts before the photos arrive, and the faces match', async ({
  page,
  newPhone,
}) => {
  const [assessment, { card, selfie }] = await Promise.all([verified(), facePictures()]);
  let sendPhotos;
  const photosMayGo = new Promise((resolve) => (sendPhotos = resolve));
  await page.route(GUEST_CALLS, async (route) => {
    if (route.request().headers()[INPUT_HEADER]) await photosMayGo;
    await route.continue();
  });
  await pointCameras(page, { back: card, front: selfie });

  await reachConsent(page, assessment.token);
  await expect(consentBox(page)).not.toBeChecked();
  await button(page, 'Open camera').click();
  await expect(shown(page, 'Tick the box first')).toBeVisible();
  await openCamera(page);
  for (const name of ['Take photo', 'Retake', 'Take photo', 'Use photo', 'Take photo', 'Use photo']) {
    await button(page, name).click();
  }
  expect(await storedCheck(assessment)).toBeUndefined();

  await pressStart(page);
  await answerBox(page).fill('Typed while the photos wait');
  await expectSaved(page);
  expect(await storedCheck(assessment)).toMatchObject({
    finding: 'awaiting_photos',
    consented_at: expect.any(Date),
  });
  sendPhotos();

  const desk = await newPhone({ account: assessment.recruiter });
  await desk.goto(`/attempts/${(await storedCheck(assessment)).attempt_id}`);
  await expect(identityCheck(desk)).toContainText('Faces match', { timeout: 40_000 });
  await expect(identityCheck(desk)).toContainText('ID check passed');
  await expect.poll(() => photoSizes(desk)).toEqual(['1280x1280', '1280x1280']);
});

test('a different face goes to review, where the recruiter decides in one tap', async ({ newPhone }) => {
  const [assessment, { card, stranger }] = await Promise.all([verified(), facePictures()]);
  const guest = await startGuest(assessment.token, { identity: 'consented' });
  await Promise.all([guest.sendPhoto('id', card), guest.sendPhoto('selfie', stranger), guest.submit()]);

  const page = await newPhone({ account: assessment.recruiter });
  await page.goto(`/attempts/${guest.attemptId}`);
  await expect(identityCheck(page)).toContainText('No clear match', { timeout: 40_000 });
  await expect(identityCheck(page)).toContainText('ID to review');
  await button(page, 'Fail').click();
  await expect(identityCheck(page)).toContainText('ID check failed');
  await button(page, 'Pass instead').click();
  await expect(identityCheck(page)).toContainText('ID check passed');
  expect(await storedCheck(assessment)).toMatchObject({ status: 'passed', decided_at: expect.any(Date) });
});

test('declining the face check blocks nothing', async ({ page }) => {
  const assessment = await verified();
  await reachConsent(page, assessment.token);
  await button(page, 'Go on without the check').click();
  await pressStart(page);
  await submitAnswers(page);
  expect(await storedCheck(assessment)).toMatchObject({
    status: 'review',
    finding: 'declined',
    consented_at: null,
  });
});

test('a denied camera is explained, and works once it is allowed', async ({ newPhone }) => {
  const page = await newPhone({ permissions: [] });
  await reachConsent(page, (await verified()).token);
  await openCamera(page);
  await expect(shown(page, 'Camera access is off')).toBeVisible();
  await expect(button(page, 'Open settings')).toBeVisible();
  await page.context().grantPermissions(['camera']);
  await button(page, 'Try again').click();
  await button(page, 'Take photo').click();
  await expect(button(page, 'Use photo')).toBeEnabled();
});
