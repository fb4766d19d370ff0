import { getScriptClass } from './script';

it.each([
  ['Tôi bị thương', 'alphabetic'],
  ['Допоможіть', 'alphabetic'],
  ['SOSを送信', 'full-width'],
  ['도와주세요', 'full-width'],
  ['SOS भेजें', 'complex'],
  ['ช่วยด้วย', 'complex'],
  ['النجدة', 'complex'],
])('classifies "%s" as %s', (text, expectedClass) => {
  expect(getScriptClass(text)).toBe(expectedClass);
});
