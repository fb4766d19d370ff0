import { bindNumbersToUnits } from './bindNumbersToUnits';

it('replaces only the spaces that follow a number', () => {
  expect(bindNumbersToUnits('Trapped · 2 people · 4 min ago')).toBe(
    'Trapped · 2\u00A0people · 4\u00A0min ago',
  );
});

it('binds an isolated number in right-to-left text', () => {
  expect(bindNumbersToUnits('\u20683\u2069 أشخاص')).toBe('\u20683\u2069\u00A0أشخاص');
});

it('keeps the line break opportunity between two numbers', () => {
  expect(bindNumbersToUnits('46.55832 7.83521')).toBe('46.55832 7.83521');
});
