const STATE_CODES =
  'A[BKLRZ]|BC|C[AOT]|D[CE]|FL|GA|HI|I[ADLN]|K[SY]|LA|M[ABDEINOST]|N[BCDEHJLMSVY]|O[HKNR]|PA|QC|RI|S[CDK]|T[NX]|UT|V[AT]|W[AIVY]|NSW|VIC|QLD|UK|USA?|UAE';
const REGIONS =
  'Alabama|Alaska|Arizona|Arkansas|California|Colorado|Connecticut|Delaware|Florida|Hawaii|Idaho|Illinois|Indiana|Iowa|Kansas|Kentucky|Louisiana|Maine|Maryland|Massachusetts|Michigan|Minnesota|Mississippi|Missouri|Montana|Nebraska|Nevada|New (?:Hampshire|Jersey|Mexico|York|South Wales)|(?:North|South) (?:Carolina|Dakota)|Ohio|Oklahoma|Oregon|Pennsylvania|Rhode Island|Tennessee|Texas|Utah|Vermont|(?:West )?Virginia|Washington|Wisconsin|Wyoming|Ontario|Quebec|Alberta|British Columbia|Queensland|England|Scotland|Wales|Northern Ireland|(?:West |North |South |East )?\\p{Lu}\\p{Ll}+shire|Turkey|Deutschland|España';
const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const TOWN = "(?:St\\.? )?\\p{Lu}[\\p{Ll}'’]+(?:[ -]?\\p{Lu}\\p{Ll}+){0,2}";

let place;

function placePattern() {
  const names = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });
  const countries = LETTERS.flatMap((first) => LETTERS.flatMap((second) => names.of(first + second) ?? []));
  const plain = countries.filter((name) => /^[\p{L} ]+$/u.test(name)).join('|');
  return new RegExp(`(?<![\\p{L}\\d])${TOWN}, (?:${REGIONS}|${plain}|${STATE_CODES})(?![\\p{L}/])`, 'gu');
}

/** Each "Town, State" or "Town, Country" in a text, as a regular expression's matches. */
export const placesIn = (text) => [...text.matchAll((place ??= placePattern()))];
