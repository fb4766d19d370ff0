import { act, renderHook } from '@testing-library/react-native';
import { useListScrollCue } from './useListScrollCue';

it.each([
  ['shows the cue at the top of an overflowing list', 1, { contentHeight: 600, offsetY: 0 }, true],
  ['hides the cue in a scrolled list', 5, { contentHeight: 600, offsetY: 1 }, false],
  ['hides the cue in a list that fits its viewport', 5, { contentHeight: 400, offsetY: 0 }, false],
])('%s', async (_title, rowCount, metrics, isCueExpected) => {
  const { result } = await renderHook(() => useListScrollCue(rowCount));

  await act(() => result.current.updateMetrics({ viewportHeight: 400, ...metrics }));

  expect(result.current.isCueVisible).toBe(isCueExpected);
});
