import cityTimezones from 'npm:city-timezones@1.3.4';
import metresBetween from 'npm:haversine-distance@1.2.4';
import { AppError } from '../_shared/rules/appError.js';

const FURTHEST_KM = 150;
const PEOPLE_PER_SQUARE_KM = 4000;

const radiusKm = ({ pop }) => Math.sqrt(Math.max(pop, 0) / PEOPLE_PER_SQUARE_KM / Math.PI);

/** The city whose edge is nearest, so that a big city's suburb is not given to the small town next to it. */
export function cityAt(position) {
  let nearest = { km: FURTHEST_KM };
  for (const place of cityTimezones.cityMapping) {
    const km = metresBetween(position, place) / 1000 - radiusKm(place);
    if (km < nearest.km) nearest = { km, name: place.city };
  }
  if (!nearest.name) throw new AppError('no_city', 'No city was found near you.', 404);
  return nearest.name;
}
