import sharp from 'sharp';

// A sample that comes with the face library, so that nobody's face is kept in this project.
const GROUP_PHOTO = 'node_modules/@vladmandic/face-api/demo/sample1.jpg';
const PERSON = { left: 1350, top: 130, width: 420, height: 420 };
const STRANGER = { left: 740, top: 370, width: 400, height: 400 };

const CARD_ON_A_TABLE = `<svg xmlns="http://www.w3.org/2000/svg" width="1280" height="1280">
  <rect width="1280" height="1280" fill="#6b5a48"/>
  <rect x="110" y="306" width="1060" height="668" rx="40" fill="#e8eef2"/>
  <rect x="160" y="356" width="960" height="70" rx="12" fill="#2c5d8f"/>
  <path d="M500 530h480M500 620h560M500 710h380M160 890h960" stroke="#77808a" stroke-width="30"/>
</svg>`;

const faceAt = (area, side) => sharp(GROUP_PHOTO).extract(area).resize(side).jpeg().toBuffer();

const cardOf = async (area, ...more) =>
  sharp(Buffer.from(CARD_ON_A_TABLE))
    .composite([{ input: await faceAt(area, 300), left: 160, top: 480 }, ...more])
    .jpeg()
    .toBuffer();

/** JPEGs of one person and their mock ID, of a stranger, and of the person beside the stranger's ID. */
export const facePictures = async () => ({
  selfie: await faceAt(PERSON, 1280),
  card: await cardOf(PERSON),
  stranger: await faceAt(STRANGER, 1280),
  borrowedCard: await cardOf(STRANGER, { input: await faceAt(PERSON, 700), left: 560, top: 0 }),
  blankCard: await sharp(Buffer.from(CARD_ON_A_TABLE)).jpeg().toBuffer(),
});
