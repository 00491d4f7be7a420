import { fold } from '../rules/fold.js';

const MAX_CITY_CHARS = 30;
// Names that are also a skill or a quality ("Reading", "Phoenix", "Nice") are omitted.
const CITY_NAMES = `
  Aberdeen, Basingstoke, Bath, Bedford, Belfast, Birmingham, Blackburn, Blackpool, Bolton, Bournemouth,
  Bradford, Brighton, Bristol, Cambridge, Canterbury, Cardiff, Carlisle, Chelmsford, Cheltenham, Chester,
  Colchester, Cork, Coventry, Crawley, Croydon, Derby, Doncaster, Dublin, Dundee, Durham, Edinburgh, Exeter,
  Galway, Glasgow, Gloucester, Guildford, Harrogate, Huddersfield, Hull, Inverness, Ipswich, Leeds,
  Leicester, Limerick, Lincoln, Liverpool, London, Luton, Maidstone, Manchester, Middlesbrough,
  Milton Keynes, Newcastle, Newport, Northampton, Norwich, Nottingham, Oxford, Peterborough, Plymouth,
  Portsmouth, Preston, Salford, Sheffield, Slough, Southampton, Stockport, Stoke-on-Trent, Sunderland,
  Swansea, Swindon, Wakefield, Warrington, Watford, Wigan, Wolverhampton, Worcester, York,

  Amsterdam, Antwerp, Athens, Barcelona, Basel, Berlin, Brussels, Bucharest, Budapest, Cologne, Copenhagen,
  Düsseldorf, Eindhoven, Frankfurt, Geneva, Gothenburg, Hamburg, Helsinki, Istanbul, Kraków, Kyiv, Leipzig,
  Lisbon, Lyon, Madrid, Marseille, Milan, Munich, Oslo, Paris, Porto, Prague, Riga, Rome, Rotterdam, Sofia,
  Stockholm, Stuttgart, Tallinn, The Hague, Turin, Utrecht, Valencia, Vienna, Vilnius, Warsaw, Wrocław,
  Zurich,

  Atlanta, Austin, Baltimore, Boston, Calgary, Charlotte, Chicago, Cincinnati, Cleveland, Columbus, Dallas,
  Denver, Detroit, Edmonton, Halifax, Houston, Indianapolis, Kansas City, Las Vegas, Los Angeles, Miami,
  Minneapolis, Mississauga, Montreal, Nashville, New Orleans, New York, New York City, Orlando, Ottawa,
  Philadelphia, Pittsburgh, Portland, Raleigh, Sacramento, Salt Lake City, San Antonio, San Diego,
  San Francisco, San Jose, Seattle, Tampa, Toronto, Vancouver, Winnipeg,

  Bogotá, Buenos Aires, Guadalajara, Lima, Medellín, Mexico City, Rio de Janeiro, Santiago, São Paulo,

  Abu Dhabi, Abuja, Accra, Cairo, Cape Town, Casablanca, Doha, Dubai, Durban, Jeddah, Johannesburg, Kampala,
  Kigali, Lagos, Mombasa, Nairobi, Pretoria, Riyadh, Tel Aviv,

  Ahmedabad, Bangalore, Bangkok, Beijing, Bengaluru, Cebu, Chennai, Colombo, Delhi, Dhaka, Gurgaon,
  Gurugram, Hanoi, Ho Chi Minh City, Hong Kong, Hyderabad, Islamabad, Jaipur, Jakarta, Karachi, Kochi,
  Kolkata, Kuala Lumpur, Lahore, Makati, Manila, Mumbai, New Delhi, Noida, Osaka, Pune, Seoul, Shanghai,
  Shenzhen, Singapore, Taipei, Tokyo,

  Adelaide, Auckland, Brisbane, Canberra, Christchurch, Melbourne, Perth, Sydney, Wellington
`;
const CITIES = new Set(CITY_NAMES.split(',').map(fold));

/** Whether `text` is the name of a city that is commonly written without its region. */
export const isKnownCity = (text) => text.length <= MAX_CITY_CHARS && CITIES.has(fold(text));
