import { type ReactNode, useEffect, useState } from 'react';
import { TouchBlocker } from './TouchBlocker';

/**
 * Covers its parent for `durationMs` after mounting. The second half of a double tap would otherwise
 * press whichever control has just appeared under the finger, such as one that dials.
 */
export function DoubleTapGuard({ durationMs }: { durationMs: number }): ReactNode {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), durationMs);
    return () => clearTimeout(timer);
  }, [durationMs]);

  return isActive && <TouchBlocker />;
}
