/** Reads coordinates as people type and paste them. */
import type { Point } from '@/types/places';

export type CoordinateProblem = 'unreadable' | 'ambiguous' | 'outOfRange' | 'linkWithoutPoint';

const NUMBER = String.raw`\d+(?:\.\d+)?`;
const SIGNED = `(-?${NUMBER})`;

/** A marked point comes before the centre of the view. */
const LINK_PATTERNS = [
  `!3d${SIGNED}!4d${SIGNED}`,
  `[?&]mlat=${SIGNED}&mlon=${SIGNED}`,
  `[?&](?:q|query|ll|coordinate|daddr|destination)=(?:loc:)?${SIGNED},[ +]*${SIGNED}`,
  `/(?:place|search)/${SIGNED},[ +]*${SIGNED}`,
  `/@${SIGNED},${SIGNED}`,
  `map=[\\d.]+/${SIGNED}/${SIGNED}`,
  // "geo:0,0?q=…" stands for a search, not a point.
  `^geo:(?!0,0\\?)${SIGNED},${SIGNED}`,
].map((pattern) => new RegExp(pattern, 'i'));

/** Degrees, then optional minutes and seconds. */
const ANGLE = new RegExp(`^([+-]?) ?(${NUMBER})(?:[° ]+(${NUMBER})(?:[' ]+(${NUMBER}) ?"?|[' ]*)|[° ]*)$`);

/** Null for text that is not an angle. */
const degreesOf = (text: string): number | null => {
  const [, sign, whole, minutes = '0', seconds = '0'] = ANGLE.exec(text.trim()) ?? [];
  if (whole === undefined || Number(minutes) >= 60 || Number(seconds) >= 60) return null;
  if ((whole.includes('.') && minutes !== '0') || (minutes.includes('.') && seconds !== '0')) return null;
  return (sign === '-' ? -1 : 1) * (Number(whole) + Number(minutes) / 60 + Number(seconds) / 3600);
};

/** Six decimals are about 10 cm. Adding 0 turns -0 into 0. */
const rounded = (degrees: number): number => Number(degrees.toFixed(6)) + 0;

const pointOf = (lat: number | null, lon: number | null): Point | CoordinateProblem => {
  if (lat === null || lon === null) return 'unreadable';
  return Math.abs(lat) > 90 || Math.abs(lon) > 180 ? 'outOfRange' : { lat: rounded(lat), lon: rounded(lon) };
};

const fromLink = (link: string): Point | CoordinateProblem => {
  const plain = link.replace(/%2C/gi, ',').replace(/%20/g, ' ');
  const match = LINK_PATTERNS.map((pattern) => pattern.exec(plain)).find(Boolean);
  return match ? pointOf(Number(match[1]), Number(match[2])) : 'linkWithoutPoint';
};

const fromHemispheres = (text: string): Point | CoordinateProblem => {
  if (!/^([NSEW][^NSEW]+){2}$|^([^NSEW]+[NSEW]){2}$/.test(text)) return 'unreadable';
  const letters = text.replace(/[^NSEW]/g, '');
  // "-52 N" contradicts itself, and "52 N 13 S" has no longitude.
  if (text.includes('-') || !/^([NS][EW]|[EW][NS])$/.test(letters)) return 'ambiguous';
  const angles = text
    .replace(/[,;/]/g, ' ')
    .split(/[NSEW]/)
    .filter(Boolean)
    .map((part, index) => {
      const degrees = degreesOf(part);
      return degrees !== null && /[SW]/.test(letters.charAt(index)) ? -degrees : degrees;
    });
  const [lat = null, lon = null] = /^[NS]/.test(letters) ? angles : angles.reverse();
  return pointOf(lat, lon);
};

const fromLabels = (text: string): Point | CoordinateProblem => {
  const after = (label: string): number | null => {
    const number = new RegExp(`(?:${label})["':= ]*${SIGNED}°?(?:[,;]? |[,;]|$)`).exec(text)?.[1];
    return number === undefined ? null : Number(number);
  };
  return /\d[° ]*[SW]\b/.test(text)
    ? 'ambiguous'
    : pointOf(after('LAT|LATITUDE'), after('LON|LNG|LONG|LONGITUDE'));
};

const fromPair = (text: string): Point | CoordinateProblem => {
  const [lat, lon, ...rest] = text.split(/[,;/]/.test(text) ? /[,;/]/ : ' ');
  if (lat === undefined || lon === undefined || rest.length > 0) return 'unreadable';
  // "52° 31" may be one angle.
  return lat.includes('°') === lon.includes('°') ? pointOf(degreesOf(lat), degreesOf(lon)) : 'ambiguous';
};

/** Latitude comes first, unless letters or labels say otherwise. Nothing is guessed. */
export const parseCoordinates = (typed: string): Point | CoordinateProblem => {
  const link = /(?:https?:\/\/|\bgeo:).*/i.exec(typed)?.[0];
  if (link) return fromLink(link);
  const text = typed
    .replace(/[º˚]/g, '°')
    .replace(/[″”“]|''|′′/g, '"')
    .replace(/[′’‘´]/g, "'")
    .normalize('NFKC')
    .replace(/[−–—]/g, '-')
    .replace(/[()[\]{}\s\u200b-\u200f\u202a-\u202e]+/g, ' ')
    .trim()
    .toUpperCase();
  // "52,13" is one number or two, and "52,52,13" splits in two ways.
  if (/^[+-]?\d+(,\d+){1,2}$/.test(text)) return 'ambiguous';
  const dotted = text.replace(/(^|[^\d.])(\d+),(\d+)(?![\d.])/g, '$1$2.$3');
  if (dotted.includes('LAT')) return fromLabels(dotted);
  if (/[^\d.,;/°'" NSEW+-]/.test(dotted)) return 'unreadable';
  return /[NSEW]/.test(dotted) ? fromHemispheres(dotted) : fromPair(dotted);
};

export const coordinatesText = ({ lat, lon }: Point): string => `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
