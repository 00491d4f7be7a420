import ranges from '@fontsource/nunito/unicode.json';

const FACES = [
  [
    'BowlbyOneSC',
    'latin-ext',
    require('@fontsource/bowlby-one-sc/files/bowlby-one-sc-latin-ext-400-normal.woff2'),
  ],
  ['BowlbyOneSC', 'latin', require('@fontsource/bowlby-one-sc/files/bowlby-one-sc-latin-400-normal.woff2')],
  ['NunitoBlack', 'latin-ext', require('@fontsource/nunito/files/nunito-latin-ext-900-normal.woff2')],
  ['NunitoBlack', 'latin', require('@fontsource/nunito/files/nunito-latin-900-normal.woff2')],
  ['NunitoSemiBold', 'latin-ext', require('@fontsource/nunito/files/nunito-latin-ext-600-normal.woff2')],
  ['NunitoSemiBold', 'latin', require('@fontsource/nunito/files/nunito-latin-600-normal.woff2')],
];

for (const [family, subset, url] of FACES) {
  document.fonts.add(
    new FontFace(family, `url("${url}")`, { display: 'swap', unicodeRange: ranges[subset] }),
  );
}

/** A browser draws text at once, and fetches a face only when a character needs it. */
export const useLettering = () => true;
