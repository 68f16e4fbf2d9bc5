import type { Coordinates } from '@/core/services/deviceLocation';

export type LocationTextResult =
  | { status: 'found'; coordinates: Coordinates; placeName: string | null }
  | { status: 'shortLink' | 'linkWithoutCoordinates' | 'outOfRange' | 'tooLong' }
  /** Neither a link nor coordinates, so a search query. */
  | { status: 'plainText' };

export const MAX_LOCATION_TEXT_LENGTH = 4000;

const DECIMAL = String.raw`[-+]?\d{1,3}(?:\.\d+)?`;
/** The lookahead rejects the house numbers of an address: "12, 34 High Street". */
const PAIR = String.raw`(?<lat>${DECIMAL})\s*,[\s+]*(?<lng>${DECIMAL})(?![\d.]|[\s+]*[a-z])`;

const LINK = /\b(?:https?:\/\/|geo:|maps:\/\/|www\.|(?:[a-z]{1,20}\.){1,3}[a-z]{2,6}\/)\S*/i;
const SHORT_LINK = /goo\.gl\/|g\.co\/|share\.google\/|maps\.apple(?:\.com)?\/p\/|osm\.org\/go\//i;

/** In order of preference: a link's marker comes before the centre of its view. */
const LINK_COORDINATE_PATTERNS = [
  // Google lists earlier places of the session before the selected one, so the last counts.
  String.raw`^.*!3d(?<lat>${DECIMAL})!4d(?<lng>${DECIMAL})`,
  String.raw`/maps/dir/.*!1d(?<lng>${DECIMAL})!2d(?<lat>${DECIMAL})`,
  String.raw`[?&]mlat=(?<lat>${DECIMAL}).*&mlon=(?<lng>${DECIMAL})`,
  String.raw`[?&]mlon=(?<lng>${DECIMAL}).*&mlat=(?<lat>${DECIMAL})`,
  String.raw`[?&](?:coordinate|daddr|destination|q|query)=(?:loc:)?${PAIR}`,
  String.raw`/maps/(?:place|search|dir/[^/]*)/${PAIR}`,
  String.raw`[?&](?:ll|center)=${PAIR}`,
  String.raw`/@${PAIR}`,
  String.raw`[#&]map=[\d.]+/(?<lat>${DECIMAL})/(?<lng>${DECIMAL})`,
  // "geo:0,0?q=text" is a search, in which 0,0 is a placeholder.
  String.raw`^geo:(?!0,0\?q=)${PAIR}`,
].map((pattern) => new RegExp(pattern, 'is'));

const LINK_NAME_PATTERNS = [
  /[?&]name=([^&#]+)/,
  /\/maps\/place\/([^/?#]+)/,
  /^geo:.*\((.+)\)/,
  /[?&]q=(?!loc:)([^&#]+)/,
];

/** Degrees with optional minutes and seconds: 55.92, 55,92°, 55°55.3' or 55°55'17.0". */
const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
const ANGLE = String.raw`([-+]?)(${NUMBER})(?:\s*°(?:\s*(${NUMBER})\s*'(?:\s*(${NUMBER})\s*")?)?)?`;
const SEPARATOR = String.raw`(?:\s*[,;/]\s*|\s+)`;
const TYPED_COORDINATES = new RegExp(
  String.raw`^\(?\s*(?:([NS])\s*)?${ANGLE}(?:\s*([NS]))?${SEPARATOR}(?:([EW])\s*)?${ANGLE}(?:\s*([EW]))?\s*\)?$`,
  'i',
);

/** Reads typed coordinates or an Apple, Google, OpenStreetMap or geo: link, without a network. */
export function parseLocationText(input: string): LocationTextResult {
  if (input.length > MAX_LOCATION_TEXT_LENGTH) return { status: 'tooLong' };
  const link = LINK.exec(input)?.[0];
  if (link) return parseLink(link);
  const coordinates = parseTypedCoordinates(input);
  return coordinates ? checkRange(coordinates, null) : { status: 'plainText' };
}

function parseLink(link: string): LocationTextResult {
  if (SHORT_LINK.test(link)) return { status: 'shortLink' };
  const decodedLink = decodePercentEscapes(link);
  for (const pattern of LINK_COORDINATE_PATTERNS) {
    const groups = pattern.exec(decodedLink)?.groups;
    if (groups) {
      return checkRange({ lat: Number(groups.lat), lng: Number(groups.lng) }, findLinkName(link));
    }
  }
  return { status: 'linkWithoutCoordinates' };
}

function findLinkName(link: string): string | null {
  const encodedName = LINK_NAME_PATTERNS.map((pattern) => pattern.exec(link)?.[1]).find(Boolean);
  if (!encodedName) return null;
  const name = decodePercentEscapes(encodedName.replaceAll('+', ' ')).trim();
  // A dropped pin is named after its coordinates.
  return name === '' || parseTypedCoordinates(name) ? null : name;
}

/** A link that was cut off inside an escape keeps that part as it is. */
function decodePercentEscapes(text: string): string {
  return text.replace(/(?:%[\da-f]{2})+/gi, (escapes) => {
    try {
      return decodeURIComponent(escapes);
    } catch {
      return escapes;
    }
  });
}

function parseTypedCoordinates(input: string): Coordinates | null {
  const text = input
    .normalize('NFKC')
    .replace(/[−–]/g, '-')
    .replace(/[”“]|′′|''/g, '"')
    .replace(/[′’‘]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
  const parts = TYPED_COORDINATES.exec(text);
  return parts && { lat: readAngle(parts.slice(1, 7)), lng: readAngle(parts.slice(7, 13)) };
}

function readAngle(parts: (string | undefined)[]): number {
  const [prefix, sign, degrees, minutes, seconds, suffix] = parts;
  const readNumber = (digits = '0') => Number(digits.replace(',', '.'));
  if (readNumber(minutes) >= 60 || readNumber(seconds) >= 60) return NaN;
  const angle = readNumber(degrees) + readNumber(minutes) / 60 + readNumber(seconds) / 3600;
  const isNegative = sign === '-' || /[SW]/i.test(prefix ?? suffix ?? '');
  return isNegative ? 0 - angle : angle;
}

function checkRange(coordinates: Coordinates, placeName: string | null): LocationTextResult {
  const isInRange = Math.abs(coordinates.lat) <= 90 && Math.abs(coordinates.lng) <= 180;
  return isInRange ? { status: 'found', coordinates, placeName } : { status: 'outOfRange' };
}
