import { newRecruiter } from '../../dev/testing/accounts.js';
import { newAssessment } from '../../dev/testing/assessments.js';
import { facePictures } from '../../dev/testing/faces.js';
import { startGuest } from '../../dev/testing/guests.js';
import { identityCheck, openCamera, pointCameras, reachConsent } from '../support/faceCheck.js';
import { button, expect, shown, test } from '../support/fixtures.js';
import { anAssessment, startButton } from '../support/guest.js';
import { picture } from '../support/pictures.js';

const LONG_EMPLOYER = 'Northwind Laboratories and Scientific Instruments of Utrecht';

async function pictureAtLargeText(page, name) {
  const style = await page.addStyleTag({ content: 'html { font-size: 200% }' });
  await picture(page, `${name}-large-text`);
  await style.evaluate((element) => element.remove());
}

test('the face check, as a guest', async ({ page, newPhone }) => {
  const { token } = await newAssessment(await newRecruiter({ employerName: LONG_EMPLOYER }), {
    mode: 'verified',
  });
  const { card, selfie } = await facePictures();
  await pointCameras(page, { back: card, front: selfie });
  await reachConsent(page, token);
  await picture(page, 'face-consent');
  await pictureAtLargeText(page, 'face-consent');
  await openCamera(page);
  for (const kind of ['id', 'selfie']) {
    await expect(button(page, 'Take photo')).toBeEnabled();
    await picture(page, `face-${kind}`);
    await button(page, 'Take photo').click();
    await expect(button(page, 'Retake')).toBeVisible();
    await (kind === 'id' ? picture : pictureAtLargeText)(page, `face-${kind}-taken`);
    await button(page, 'Use photo').click();
  }
  await expect(startButton(page)).toBeVisible();
  await picture(page, 'face-ready');

  const denied = await newPhone({ permissions: [] });
  await reachConsent(denied, token);
  await openCamera(denied);
  await expect(shown(denied, 'Camera access is off')).toBeVisible();
  await picture(denied, 'face-camera-denied');
});

test('the face check, as a recruiter', async ({ newPhone }) => {
  const [{ token, recruiter }, { card, stranger }] = await Promise.all([
    anAssessment({ mode: 'verified' }),
    facePictures(),
  ]);
  const guest = await startGuest(token, { identity: 'consented' });
  await Promise.all([guest.sendPhoto('id', card), guest.sendPhoto('selfie', stranger), guest.submit()]);
  const page = await newPhone({ account: recruiter });
  async function pictureOnce(words, name) {
    await expect(identityCheck(page)).toContainText(words, { timeout: 40_000 });
    await identityCheck(page).scrollIntoViewIfNeeded();
    await picture(page, name);
  }

  await page.goto(`/attempts/${guest.attemptId}`);
  await pictureOnce('No clear match', 'face-review');
  await button(page, 'Pass').click();
  await pictureOnce('ID check passed', 'face-review-decided');
  await page.route('**/storage/v1/**', (route) => route.abort());
  await page.reload();
  await pictureOnce('Did not load', 'face-review-photos-failed');
  await page.goto(`/attempts/${(await startGuest(token, { identity: 'declined' })).attemptId}`);
  await pictureOnce('declined', 'face-review-declined');
});
