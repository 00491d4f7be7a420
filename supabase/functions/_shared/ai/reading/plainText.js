const BULLET_SIGNS = '•◦▪▫■□●○◆◇❖➢➤➔►▸▶✓✔★⁃‣∙·§→»\uf0a7\uf0b7\uf0d8\uf076\uf0fc';
const BULLET = new RegExp(
  `^\\s*(?:[${BULLET_SIGNS}]\\s*|[-–—*>](?:\\s+|$)|-(?=\\p{Lu})|o(?:\\s+(?=\\p{Lu})|$))`,
  'u',
);
const UNSEEN = /[^\P{C}\t]|\ufffd/gu;
const SPACED_OUT = /^(?!. & .$)(?:[\p{L}&] {1,3}){2,}\p{L}:?$/u;

// Some PDFs draw a ligature without saying which letters it stands for. "_" marks its place in the word.
const LOST_LIGATURE = /[\0\ufffd]/g;
const LIGATURE_GUESSES = [
  ['ffi', /^(o_c|e_c|su_[cx]|di_cu|tra_c|sta_ng|a_[lnr]|coe_|ine_c)/],
  ['ffl', /^(o_(ine|oad)|shu_)/],
  ['ff', /^(e_[eo]|o_(er|s|b|$)|sta_(ed|$)|di_[eu]|a_(ec|ai|or)|co_ee|bu_er|tari_)/],
  ['fl', /_(ow|ex|uen|ui|ight|ag|ask|eet|oor|utter|at|y)|(con|re|in)_(ict|ect)/],
  ['ft', /^(so|dra|shi|swi|cra|li|microso|aircra)_|^a_er/],
  ['tf', /^(pla|por)_o/],
  ['tt', /^(a_[ear]|wri_en|[bl]e_er|commi_e|pa_ern|ma_er)/],
  ['ti', /_(on|ve|vi|me|tl|cs|cal|al|ous)|(pa|i|u|[^e]r)_e[ns]|[saelr]_ng|mul_|ac_c|u_l|par_c|[rn]__/],
];

function withLigatures(word) {
  const shape = word.toLowerCase().replace(LOST_LIGATURE, '_');
  if (!/\p{L}/u.test(shape)) return '';
  const [letters] = LIGATURE_GUESSES.find(([, pattern]) => pattern.test(shape)) ?? ['fi'];
  const mended = word.replace(/[\0\ufffd]/, letters);
  return mended === word ? word : withLigatures(mended);
}

function cleanCell(cell) {
  const whole =
    cell.search(LOST_LIGATURE) < 0 ? cell : cell.replace(/[\p{L}\0\ufffd]{1,40}/gu, withLigatures);
  const text = whole.replace(/[™®]/g, '').normalize('NFKC').replace(UNSEEN, '').replace(/[‐‑−]/g, '-').trim();
  return (SPACED_OUT.test(text) ? text.replace(/ (?! )/g, '') : text).replace(/\s+/g, ' ');
}

export const isSpacedOut = (text) => SPACED_OUT.test(text);

export const startsWithBullet = (text) => BULLET.test(text);

export const isOnlyABullet = (text) => !text.replace(BULLET, '');

/** A paragraph's words without its bullet, icons, ligatures or letter spacing. */
export const plainText = (text) =>
  text.replace(BULLET, '').split('\t').map(cleanCell).filter(Boolean).join('\t');
