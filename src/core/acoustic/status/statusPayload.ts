import { areCoordinatesValid, type Coordinates } from '../../geo/location';
import { decodeDetails, DETAILS_BIT_COUNT, encodeDetails, type IncidentDetails } from '../../message/details';
import type { TemplateId } from '../../message/templates';
import { decodeSignalCode, encodeSignalCode, type TestSignal } from '../../phoneTest/testSignal';
import { MINUTE_MS } from '../../time';

export interface StatusLocation extends Coordinates {
  /** Null when it is unknown, as is `ageMs`. */
  accuracyMeters: number | null;
  ageMs: number | null;
}

/** The content of a status frame. Encoding rounds each age and the accuracy up. */
export interface Status {
  /** The first 32 bits of the incident's id, as 8 lowercase hexadecimal digits. */
  idPrefix: string;
  /** Null for a typed text, which the frame does not carry. */
  templateId: TemplateId | null;
  details: IncidentDetails;
  location: StatusLocation | null;
  incidentAgeMs: number | null;
}

export type StatusContent = Status | TestSignal;

/** In each of these tables the index is the transmitted code, so the order never changes. */
const TEMPLATE_CODES: readonly (TemplateId | null)[] = ['sos', 'injured', 'lost', 'safe', null];
const PHONE_TEST_TEMPLATE_CODE = 7;
const ACCURACY_LIMITS_METERS = [10, 25, 50, 100, 500, 2000, 10_000];
const AGE_LIMITS_MS = [1, 2, 5, 10, 20, 40, 60, 120, 240, 480, 840, 1440, 2880, 5760, 43_200].map(
  (minutes) => minutes * MINUTE_MS,
);

const STEPS_PER_DEGREE = 100_000;
const MAX_LAT_STEPS = 90 * STEPS_PER_DEGREE;
const MAX_LON_STEPS = 180 * STEPS_PER_DEGREE;
const LON_VALUE_COUNT = 2 * MAX_LON_STEPS + 1;
const NO_COORDINATES_CODE = 2 ** 50 - 1;

/** In the order of transmission. */
const FIELD_BIT_COUNTS = {
  id: 32,
  template: 3,
  details: DETAILS_BIT_COUNT,
  coordinates: 50,
  accuracy: 3,
  locationAge: 4,
  incidentAge: 4,
};

type FieldName = keyof typeof FIELD_BIT_COUNTS;

type FieldCodes = Partial<Record<FieldName, number>>;

const FIELD_NAMES = Object.keys(FIELD_BIT_COUNTS) as FieldName[];
const ID_PREFIX_PATTERN = /^[0-9a-f]{8}$/;
const ID_PREFIX_LENGTH = 8;

export const PAYLOAD_BIT_COUNT = FIELD_NAMES.reduce((sum, name) => sum + FIELD_BIT_COUNTS[name], 0);

/** Returns the index of the first limit that covers `value`. `limits.length` means unknown. */
function encodeUpperLimit(value: number | null, limits: readonly number[]): number {
  const index = value === null ? -1 : limits.findIndex((limit) => value <= limit);
  return index === -1 ? limits.length : index;
}

function encodeCoordinates(coordinates: Coordinates | null): number {
  if (!coordinates || !areCoordinatesValid(coordinates)) return NO_COORDINATES_CODE;
  const latIndex = Math.round(coordinates.lat * STEPS_PER_DEGREE) + MAX_LAT_STEPS;
  const lonIndex = Math.round(coordinates.lon * STEPS_PER_DEGREE) + MAX_LON_STEPS;
  return latIndex * LON_VALUE_COUNT + lonIndex;
}

function decodeCoordinates(code: number): Coordinates | null {
  const coordinates = {
    lat: (Math.floor(code / LON_VALUE_COUNT) - MAX_LAT_STEPS) / STEPS_PER_DEGREE,
    lon: ((code % LON_VALUE_COUNT) - MAX_LON_STEPS) / STEPS_PER_DEGREE,
  };
  return areCoordinatesValid(coordinates) ? coordinates : null;
}

export function isTestSignal(content: StatusContent): content is TestSignal {
  return 'testId' in content;
}

function getStatusCodes({ idPrefix, templateId, details, location, incidentAgeMs }: Status): FieldCodes {
  if (!ID_PREFIX_PATTERN.test(idPrefix)) {
    throw new RangeError(`idPrefix must be 8 lowercase hexadecimal digits; received "${idPrefix}"`);
  }
  return {
    id: parseInt(idPrefix, 16),
    template: TEMPLATE_CODES.indexOf(templateId),
    details: encodeDetails(details),
    coordinates: encodeCoordinates(location),
    accuracy: encodeUpperLimit(location?.accuracyMeters ?? null, ACCURACY_LIMITS_METERS),
    locationAge: encodeUpperLimit(location?.ageMs ?? null, AGE_LIMITS_MS),
    incidentAge: encodeUpperLimit(incidentAgeMs, AGE_LIMITS_MS),
  };
}

/** Returns `PAYLOAD_BIT_COUNT` binary digits. A test signal leaves the fields after its template 0. */
export function encodeStatusPayload(content: StatusContent): string {
  const codes: FieldCodes = isTestSignal(content)
    ? { id: encodeSignalCode(content), template: PHONE_TEST_TEMPLATE_CODE }
    : getStatusCodes(content);
  return FIELD_NAMES.map((name) => (codes[name] ?? 0).toString(2).padStart(FIELD_BIT_COUNTS[name], '0')).join(
    '',
  );
}

function readField(bits: string, name: FieldName): number {
  const earlierNames = FIELD_NAMES.slice(0, FIELD_NAMES.indexOf(name));
  const offset = earlierNames.reduce((sum, earlierName) => sum + FIELD_BIT_COUNTS[earlierName], 0);
  return parseInt(bits.slice(offset, offset + FIELD_BIT_COUNTS[name]), 2);
}

/** Returns null unless `bits` has the template code of a phone test. */
export function decodeTestPayload(bits: string): TestSignal | null {
  if (readField(bits, 'template') !== PHONE_TEST_TEMPLATE_CODE) return null;
  return decodeSignalCode(readField(bits, 'id'));
}

/** A reserved template code reads as a typed text, so that a later template is still a distress message. */
export function decodeStatusPayload(bits: string): Status {
  const coordinates = decodeCoordinates(readField(bits, 'coordinates'));
  return {
    idPrefix: readField(bits, 'id').toString(16).padStart(ID_PREFIX_LENGTH, '0'),
    templateId: TEMPLATE_CODES[readField(bits, 'template')] ?? null,
    details: decodeDetails(readField(bits, 'details')),
    location: coordinates && {
      ...coordinates,
      accuracyMeters: ACCURACY_LIMITS_METERS[readField(bits, 'accuracy')] ?? null,
      ageMs: AGE_LIMITS_MS[readField(bits, 'locationAge')] ?? null,
    },
    incidentAgeMs: AGE_LIMITS_MS[readField(bits, 'incidentAge')] ?? null,
  };
}

/** Returns `status` as it will be after `delayMs`. */
export function advanceAges(status: Status, delayMs: number): Status {
  const { location, incidentAgeMs } = status;
  const addDelay = (ageMs: number | null): number | null => (ageMs === null ? null : ageMs + delayMs);
  return {
    ...status,
    location: location && { ...location, ageMs: addDelay(location.ageMs) },
    incidentAgeMs: addDelay(incidentAgeMs),
  };
}
