import type { ReactNode } from 'react';
import { Callout } from '../../../ui/Callout';
import { usePlaybackProblem } from './usePlaybackProblem';

/** Shows why the current playback may be inaudible. `isVolumeChosenByUser` is for practice sounds. */
export function PlaybackWarning({
  isVolumeChosenByUser = false,
}: {
  isVolumeChosenByUser?: boolean;
}): ReactNode {
  const problem = usePlaybackProblem();
  if (problem === null || (isVolumeChosenByUser && problem.id === 'low')) return null;
  return <Callout isWarning {...problem} />;
}
