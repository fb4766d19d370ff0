import { type EmergencyService, type NumbersByService, REGION_TABLE } from './regionTable';

export interface EmergencyNumber {
  phoneNumber: string;
  service: EmergencyService;
}

/** Every GSM phone treats 112 as an emergency call. */
const FALLBACK_NUMBER: EmergencyNumber = { phoneNumber: '112', service: 'general' };

function findRegionNumbers(regionCode: string): NumbersByService | undefined {
  return Object.entries(REGION_TABLE).find(([regionCodes]) =>
    regionCodes.split(' ').includes(regionCode),
  )?.[1];
}

/** Returns at least one number, with the region's default first. `regionCode` is ISO 3166-1 alpha-2. */
export function getRegionalEmergencyNumbers(
  regionCode: string | null,
): readonly [EmergencyNumber, ...EmergencyNumber[]] {
  const numbersByService = findRegionNumbers(regionCode?.toUpperCase() ?? '') ?? {};
  const [defaultNumber = FALLBACK_NUMBER, ...otherNumbers] = Object.entries(numbersByService).flatMap(
    ([service, phoneNumbers]) =>
      phoneNumbers.map((phoneNumber) => ({ phoneNumber, service: service as EmergencyService })),
  );
  return [defaultNumber, ...otherNumbers];
}
