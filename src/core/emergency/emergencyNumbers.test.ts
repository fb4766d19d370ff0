import { PhoneNumberUtil, ShortNumberInfo } from 'google-libphonenumber';
import { getRegionalEmergencyNumbers } from './emergencyNumbers';
import { REGION_TABLE } from './regionTable';

const phoneNumberUtil = PhoneNumberUtil.getInstance();
const shortNumberInfo = ShortNumberInfo.getInstance();
const regionCodes = Object.keys(REGION_TABLE).flatMap((key) => key.split(' '));
const rows = regionCodes.flatMap((regionCode) =>
  getRegionalEmergencyNumbers(regionCode).map((number, index) => ({ ...number, regionCode, index })),
);

const isSpecialistRow = ({ service, index }) => index > 0 && (service === 'mountain' || service === 'sea');

describe('the region table', () => {
  it('lists each region once', () => {
    expect(new Set(regionCodes).size).toBe(regionCodes.length);
  });

  it('holds only emergency numbers of libphonenumber, apart from mountain and sea rescue', () => {
    const unknownRows = rows.filter(
      (row) => !isSpecialistRow(row) && !shortNumberInfo.isEmergencyNumber(row.phoneNumber, row.regionCode),
    );

    expect(unknownRows).toEqual([]);
  });

  it('holds only valid short numbers for mountain and sea rescue', () => {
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

    expect(missingRegionCodes.sort().join(' ')).toBe('CD GN GQ HN IO LY NF NG PG SX TA TK UZ');
  });
});

describe('getRegionalEmergencyNumbers', () => {
  it.each([
    ['US', '911'],
    ['GB', '999'],
    ['AU', '000'],
    ['NZ', '111'],
    ['CH', '112'],
    ['us', '911'],
  ])('defaults in %s to %s', (regionCode, phoneNumber) => {
    expect(getRegionalEmergencyNumbers(regionCode)[0].phoneNumber).toBe(phoneNumber);
  });

  it('lists every service of a region', () => {
    expect(getRegionalEmergencyNumbers('JP')).toEqual([
      { phoneNumber: '119', service: 'ambulance-fire' },
      { phoneNumber: '110', service: 'police' },
      { phoneNumber: '118', service: 'sea' },
    ]);
  });

  it.each([null, '', 'ZZ', 'U', '419'])('falls back to 112 for %j', (regionCode) => {
    expect(getRegionalEmergencyNumbers(regionCode)).toEqual([{ phoneNumber: '112', service: 'general' }]);
  });
});
