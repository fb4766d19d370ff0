import { SaxesParser } from 'saxes';
import { createSeededRandom } from '../../../dev/meshSimulation/createSeededRandom';
import { createIncomingMessage } from '../../../test/support/createIncomingMessage';
import { createEntry } from '../../core/message/mergeMessage';
import { MINUTE_MS } from '../../core/time';
import { createI18n } from '../createI18n';
import { composeGpxReport, composeTextReport } from './composeReport';

const NOW_STEADY_MS = Date.UTC(2027, 0, 10, 10, 43);
const LOCATION = {
  lat: 46.56037,
  lon: -7.83851,
  accuracyMeters: 11.2,
  locatedAtSteadyMs: NOW_STEADY_MS - 3 * MINUTE_MS,
};
const DIRECT_CONTACT = { contactAtSteadyMs: NOW_STEADY_MS, receiverLocation: LOCATION };
const clock = {
  getSteadyMs: () => NOW_STEADY_MS,
  hasGapSince: () => false,
  convertToUnixMs: (timeMs) => timeMs,
};
const context = { t: createI18n('en').t, clock, utcOffsetMinutes: 60 };

function createContent(fields = {}, omittedCount = 0) {
  const entry = createEntry(createIncomingMessage({ id: '00075e61', location: LOCATION }), NOW_STEADY_MS);
  return { entries: [{ ...entry, ...fields }], omittedCount };
}

const getLines = (fields, overrides = {}) =>
  composeTextReport({ ...context, ...overrides }, createContent(fields)).split('\n');

/** Returns the root element. saxes throws on any violation of XML 1.0 well-formedness. */
function parseXml(xml) {
  const parser = new SaxesParser({ xmlns: true });
  const stack = [{ children: [], text: '' }];
  parser.on('opentag', ({ local, uri, attributes }) => {
    const values = Object.fromEntries(Object.values(attributes).map(({ name, value }) => [name, value]));
    const element = { name: local, uri, attributes: values, children: [], text: '' };
    stack.at(-1).children.push(element);
    stack.push(element);
  });
  parser.on('text', (text) => (stack.at(-1).text += text));
  parser.on('closetag', () => stack.pop());
  parser.write(xml).close();
  return stack[0].children[0];
}

const parseWaypoint = (fields) => parseXml(composeGpxReport(context, createContent(fields))).children[1];
const getChildText = (element, name) => element.children.find((child) => child.name === name)?.text;

describe('composeTextReport', () => {
  it('labels an unconfirmed location', () => {
    expect(getLines({ sequence: 1, location: { ...LOCATION, isUnconfirmed: true } })).toContain(
      'Position: 46.56037 N 7.83851 W (+/-12 m, 2027-01-10 11:40, not confirmed)',
    );
  });

  it('states the reference, details, location, accuracy and absolute times', () => {
    const lines = getLines({
      sequence: 1,
      details: { personCount: 2, conditions: ['bleeding'], floor: null },
      batteryPercent: 14,
      startedAtSteadyMs: NOW_STEADY_MS - 50 * MINUTE_MS,
      sentAtSteadyMs: NOW_STEADY_MS - MINUTE_MS,
    });

    expect(lines).toEqual([
      '1 call for help, received with SOS Beacon',
      'Time on my phone: 2027-01-10 11:43 UTC+01:00',
      '',
      '#482-913 "Injured"',
      'Bleeding, 2 people',
      'Name: "Trail2"',
      'Position: 46.56037 N 7.83851 W (+/-12 m, 2027-01-10 11:40)',
      'Started: 2027-01-10 10:53',
      'Last heard: 2027-01-10 11:42',
      'Battery 14%',
    ]);
  });

  it('labels the fields that an unsigned copy lacks', () => {
    const lines = getLines({ location: { ...LOCATION, accuracyMeters: null, locatedAtSteadyMs: null } });

    expect(lines.slice(5)).toEqual([
      'Position: 46.56037 N 7.83851 W (accuracy unknown, age unknown)',
      'Received: 2027-01-10 11:43',
      'Unverified copy',
    ]);
  });

  it('formats a negative offset with minutes', () => {
    expect(getLines({}, { utcOffsetMinutes: -210 })[1]).toBe('Time on my phone: 2027-01-10 07:13 UTC-03:30');
  });

  it('marks a time before a clock gap as an upper bound', () => {
    const lines = getLines({}, { clock: { ...clock, hasGapSince: (timeMs) => timeMs < NOW_STEADY_MS } });

    expect(lines).toContain('Position: 46.56037 N 7.83851 W (+/-12 m, 2027-01-10 11:40 or earlier)');
  });

  it('counts omitted entries', () => {
    expect(composeTextReport(context, createContent({}, 35))).toContain('Not included here: 35 more');
  });

  it("labels this phone's location for a sender without one", () => {
    expect(getLines({ location: null, directContact: DIRECT_CONTACT }).slice(5, 7)).toEqual([
      'Position unknown',
      'Not their position. My phone heard them from here: 46.56037 N 7.83851 W (+/-12 m, 2027-01-10 11:40)',
    ]);
  });

  it.each([
    ['Help\nPosition: 1 N 2 E', `"Help Position: 1 N 2 E"`],
    ['Help\u2028\u0085Safe', `"Help Safe"`],
    ['Help" Position: “1', `"Help' Position: '1"`],
    ['\u202EHelp\u200F\u2067\u061C\u0000', `"Help"`],
    ['$t(report.name) {{count}}', `"$t(report.name) {{count}}"`],
  ])('keeps the text %j on one quoted line', (text, expectedText) => {
    expect(getLines({ text, senderTag: text }).slice(3, 5)).toEqual([
      `#482-913 ${expectedText}`,
      `Name: ${expectedText}`,
    ]);
  });
});

describe('composeGpxReport', () => {
  it('has the GPX 1.1 root, with the metadata first', () => {
    expect(parseXml(composeGpxReport(context, createContent()))).toMatchObject({
      name: 'gpx',
      uri: 'http://www.topografix.com/GPX/1/1',
      attributes: { version: '1.1', creator: 'Offline SOS Beacon' },
      children: [{ name: 'metadata', children: [{ name: 'desc' }, { name: 'time' }] }, { name: 'wpt' }],
    });
  });

  it('writes the elements of a waypoint in schema order', () => {
    expect(parseWaypoint()).toMatchObject({
      attributes: { lat: '46.56037', lon: '-7.83851' },
      children: [
        { name: 'time', text: '2027-01-10T10:40:00.000Z' },
        { name: 'name', text: '#482-913 "Injured"' },
        { name: 'desc', text: expect.stringContaining('+/-12 m') },
      ],
    });
  });

  it('omits an unknown time', () => {
    const waypoint = parseWaypoint({ location: { ...LOCATION, locatedAtSteadyMs: null } });

    expect(getChildText(waypoint, 'time')).toBeUndefined();
  });

  it('keeps coordinates decimal and within the schema ranges', () => {
    const waypoint = parseWaypoint({ location: { ...LOCATION, lat: 1e-7, lon: 179.999999 } });

    expect(waypoint.attributes).toEqual({ lat: '0.00000', lon: '-180.00000' });
  });

  it("names a waypoint at this phone's location as such", () => {
    const waypoint = parseWaypoint({ location: null, directContact: DIRECT_CONTACT });

    expect(getChildText(waypoint, 'name')).toBe('#482-913 Not their position. My phone heard them from here');
  });

  it('keeps markup as text', () => {
    const text = "</name><wpt lat='1'/> ]]> &amp; 助けて 🆘";

    expect(getChildText(parseWaypoint({ text }), 'name')).toBe(`#482-913 "${text}"`);
  });

  it('is well-formed for seeded random texts', () => {
    const random = createSeededRandom(17);
    const tokens = [
      ...'<>&"\'a\n\r\0\x0B\x1B\u202E\uFFFE\uFFFF🆘',
      '\uD800',
      '\uDC00',
      ']]>',
      '<!--',
      '&#0;',
    ];
    const texts = Array.from({ length: 200 }, () =>
      Array.from(random.getRandomBytes(12), (byte) => tokens[byte % tokens.length]).join(''),
    );

    const childCounts = texts.map((text) => parseWaypoint({ text, senderTag: text }).children.length);

    expect(new Set(childCounts)).toEqual(new Set([3]));
  });
});
