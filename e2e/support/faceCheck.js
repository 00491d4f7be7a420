import { sql } from '../../dev/testing/database.js';
import { button, expect } from './fixtures.js';
import { fillEntry } from './guest.js';

/** Puts a picture in front of each of the phone's cameras, in a frame wider and larger than a photo may be. */
export const pointCameras = (page, { back, front }) =>
  page.addInitScript(
    (pictures) => {
      navigator.mediaDevices.getUserMedia = async ({ video }) => {
        const image = Object.assign(new Image(), {
          src: `data:image/jpeg;base64,${pictures[video.facingMode]}`,
        });
        await image.decode();
        const canvas = Object.assign(document.createElement('canvas'), { width: 1920, height: 1440 });
        const stream = canvas.captureStream();
        const drawing = setInterval(() => {
          canvas.getContext('2d').drawImage(image, 240, 0, 1440, 1440);
          if (!stream.active) clearInterval(drawing);
        }, 200);
        return stream;
      };
    },
    { environment: back.toString('base64'), user: front.toString('base64') },
  );

export const consentBox = (page) => page.getByRole('checkbox', { name: 'I agree to the face check' });
export const identityCheck = (page) => page.getByRole('group', { name: 'Identity check' });

export async function reachConsent(page, token) {
  await page.goto(`/a/${token}`);
  await fillEntry(page);
  await button(page, 'Next: face check').click();
  await expect(consentBox(page)).toBeVisible();
}

export async function openCamera(page) {
  await consentBox(page).click();
  await button(page, 'Open camera').click();
}

export const storedCheck = async (assessment) =>
  (
    await sql(
      `select checks.*, identity_check as status from private.identity_checks checks
       join assessment_attempts on id = attempt_id where assessment_id = $1`,
      [assessment.id],
    )
  )[0];
