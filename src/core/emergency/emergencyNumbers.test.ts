import { PhoneNumberUtil, ShortNumberInfo } from 'google-libphonenumber';
import { getCountryNumbers, resolveChosenNumber } from './emergencyNumbers';
import { REGION_TABLE } from './regionTable';

const phoneNumberUtil = PhoneNumberUtil.getInstance();
const shortNumberInfo = ShortNumberInfo.getInstance();
const regionCodes = Object.keys(REGION_TABLE).flatMap((key) => key.split(' '));
const rows = regionCodes.flatMap((regionCode) =>
  getCountryNumbers(regionCode).map((number, index) => ({ ...number, regionCode, index })),
);

/** Listed by the Android Open Source Project's database, but not by libphonenumber. */
const ANDROID_ONLY_NUMBERS = {
  CI: ['185'],
  CM: ['119', '118'],
  HN: ['911'],
  HT: ['116', '115'],
  IO: ['112'],
  IQ: ['911'],
  LA: ['1195', '1190', '1191'],
  LS: ['121', '122', '123'],
  LY: ['1515'],
  MM: ['192', '191'],
  NG: ['112'],
  PG: ['112'],
  RS: ['194', '193', '192'],
  SN: ['15'],
  UZ: ['103', '101', '102'],
  VU: ['113', '111'],
};

/** Listed by neither database. docs/location.md names the source of each. */
const OTHER_SOURCE_NUMBERS = { BL: ['15'], NA: ['112'], PE: ['106'] };

const isSpecialistRow = ({ service, index }) => index > 0 && (service === 'mountain' || service === 'sea');

describe('the region table', () => {
  it('lists each region once', () => {
    expect(new Set(regionCodes).size).toBe(regionCodes.length);
  });

  it('contains only published emergency numbers, apart from mountain and sea rescue', () => {
    const unknownRows = rows.filter(
      (row) =>
        !isSpecialistRow(row) &&
        !ANDROID_ONLY_NUMBERS[row.regionCode]?.includes(row.phoneNumber) &&
        !OTHER_SOURCE_NUMBERS[row.regionCode]?.includes(row.phoneNumber) &&
        !shortNumberInfo.isEmergencyNumber(row.phoneNumber, row.regionCode),
    );

    expect(unknownRows).toEqual([]);
  });

  it('contains only valid short numbers for mountain and sea rescue', () => {
    const invalidRows = rows.filter(isSpecialistRow).filter(({ phoneNumber, regionCode }) => {
      return !shortNumberInfo.isValidShortNumberForRegion(
        phoneNumberUtil.parse(phoneNumber, regionCode),
        regionCode,
      );
    });

    expect(invalidRows).toEqual([]);
  });

  it('lacks a region only if 112 is valid there or its numbers are unverified', () => {
    const missingRegionCodes = phoneNumberUtil
      .getSupportedRegions()
      .filter((code) => !regionCodes.includes(code) && !shortNumberInfo.isEmergencyNumber('112', code));

    expect(missingRegionCodes.sort().join(' ')).toBe('CD GN GQ NF SX TA TK');
  });
});

describe('getCountryNumbers', () => {
  it.each([
    ['US', '911'],
    ['GB', '999'],
    ['AU', '000'],
    ['NZ', '111'],
    ['CH', '112'],
    ['BR', '192'],
    ['CN', '120'],
    ['NO', '113'],
    ['NA', '112'],
    ['PE', '106'],
    ['TG', '118'],
    ['us', '911'],
  ])('defaults in %s to %s', (regionCode, phoneNumber) => {
    expect(getCountryNumbers(regionCode)[0].phoneNumber).toBe(phoneNumber);
  });

  it('defaults to the police in no region', () => {
    const policeDefaults = rows.filter(({ index, service }) => index === 0 && service === 'police');

    expect(policeDefaults.map(({ regionCode }) => regionCode)).toEqual([]);
  });

  it('lists every service of a region', () => {
    expect(getCountryNumbers('JP')).toEqual([
      { phoneNumber: '119', service: 'ambulance-fire' },
      { phoneNumber: '110', service: 'police' },
      { phoneNumber: '118', service: 'sea' },
    ]);
  });

  it.each([null, '', 'ZZ', 'U', '419'])('falls back to 112 for %j', (regionCode) => {
    expect(getCountryNumbers(regionCode)).toEqual([{ phoneNumber: '112', service: 'general' }]);
  });
});

describe('resolveChosenNumber', () => {
  it.each([
    ['118', 'CH', 'fire'],
    ['118', 'JP', undefined],
    ['0330000000', 'CH', 'private'],
    ['0330000000', 'FR', undefined],
    ['+442079460000', 'FR', 'private'],
  ])('resolves %s, chosen in CH, in %s to the service %s', (phoneNumber, countryCode, service) => {
    expect(resolveChosenNumber({ phoneNumber, countryCode: 'CH' }, countryCode)?.service).toBe(service);
  });
});
