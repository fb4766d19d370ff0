import { type EmergencyService, type NumbersByService, REGION_TABLE } from './regionTable';

export interface EmergencyNumber {
  phoneNumber: string;
  /** `private`: typed by the user, and absent from the country's list. */
  service: EmergencyService | 'private';
}

export interface ChosenNumber {
  phoneNumber: string;
  /** The country in which the user chose it. */
  countryCode: string | null;
}

type EmergencyNumbers = readonly [EmergencyNumber, ...EmergencyNumber[]];

/** Every GSM phone treats 112 as an emergency call. */
const FALLBACK_NUMBER: EmergencyNumber = { phoneNumber: '112', service: 'general' };

/** In a country without an ambulance number, the fire service is the most likely to give first aid. */
const SERVICE_ORDER: readonly EmergencyService[] = [
  'general',
  'ambulance',
  'ambulance-fire',
  'fire',
  'police',
  'mountain',
  'sea',
];

function findCountryNumbers(countryCode: string | null): NumbersByService | undefined {
  const code = countryCode?.toUpperCase() ?? '';
  return Object.entries(REGION_TABLE).find(([codes]) => codes.split(' ').includes(code))?.[1];
}

export function hasListedNumbers(countryCode: string | null): boolean {
  return findCountryNumbers(countryCode) !== undefined;
}

/** Returns the numbers of the ISO 3166-1 alpha-2 `countryCode` in `SERVICE_ORDER`. The first is the default. */
export function getCountryNumbers(countryCode: string | null): EmergencyNumbers {
  const numbersByService = findCountryNumbers(countryCode) ?? {};
  const [defaultNumber = FALLBACK_NUMBER, ...otherNumbers] = SERVICE_ORDER.flatMap((service) =>
    (numbersByService[service] ?? []).map((phoneNumber) => ({ phoneNumber, service })),
  );
  return [defaultNumber, ...otherNumbers];
}

/** Returns null outside the country of `chosenNumber`, unless it is in international format. */
export function resolveChosenNumber(
  chosenNumber: ChosenNumber | null,
  countryCode: string | null,
): EmergencyNumber | null {
  if (!chosenNumber) return null;
  const { phoneNumber } = chosenNumber;
  if (chosenNumber.countryCode !== countryCode && !phoneNumber.startsWith('+')) return null;
  const listedNumber = getCountryNumbers(countryCode).find((number) => number.phoneNumber === phoneNumber);
  return listedNumber ?? { phoneNumber, service: 'private' };
}

/** Mountain and sea rescue are often routed as ordinary calls, which need the user's own carrier. */
export function canUseOtherCarriers({ service }: EmergencyNumber): boolean {
  return service !== 'private' && service !== 'mountain' && service !== 'sea';
}
