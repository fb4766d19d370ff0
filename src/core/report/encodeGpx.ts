import type { Coordinates } from '../geo/location';

/** About 1 m. */
const DECIMAL_COUNT = 5;
const XML_ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };
/** Everything outside the `Char` production of XML 1.0, which no escape can represent. */
const ILLEGAL_XML_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

export interface Waypoint extends Coordinates {
  name: string;
  description: string;
  /** Null omits the `time` element. */
  locatedAtUnixMs: number | null;
}

export interface GpxDocument {
  description: string;
  createdAtUnixMs: number;
  waypoints: readonly Waypoint[];
}

function encodeElement(name: string, text: string): string {
  const escapedText = text
    .replace(ILLEGAL_XML_CHARACTERS, '')
    .replace(/[&<>]/g, (character) => XML_ENTITIES[character] ?? '');
  return `<${name}>${escapedText}</${name}>`;
}

function encodeTime(unixMs: number): string {
  return `<time>${new Date(unixMs).toISOString()}</time>`;
}

/** The schema's range excludes +180, which is the same meridian as -180. */
function encodeLongitude(lon: number): string {
  const text = lon.toFixed(DECIMAL_COUNT);
  return Number(text) === 180 ? `-${text}` : text;
}

/** The schema prescribes the order of the child elements. */
function encodeWaypoint({ lat, lon, name, description, locatedAtUnixMs }: Waypoint): string {
  return [
    `<wpt lat="${lat.toFixed(DECIMAL_COUNT)}" lon="${encodeLongitude(lon)}">`,
    locatedAtUnixMs === null ? '' : encodeTime(locatedAtUnixMs),
    encodeElement('name', name),
    encodeElement('desc', description),
    '</wpt>',
  ].join('');
}

/** Returns a GPX 1.1 document. */
export function encodeGpx({ description, createdAtUnixMs, waypoints }: GpxDocument): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx xmlns="http://www.topografix.com/GPX/1/1" version="1.1" creator="Offline SOS Beacon">',
    `<metadata>${encodeElement('desc', description)}${encodeTime(createdAtUnixMs)}</metadata>`,
    ...waypoints.map(encodeWaypoint),
    '</gpx>\n',
  ].join('\n');
}
