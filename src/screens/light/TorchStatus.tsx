import Flashlight from 'lucide-react-native/icons/flashlight';
import type { ReactNode } from 'react';
import { isFlashingMode } from '../../core/signal/light';
import { getDrawnPeriodCount } from '../../core/signal/pattern';
import type { LightSession } from '../../services/signals/createLightService';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/layout';
import { SignalPattern } from '../../ui/SignalPattern';
import { useTheme } from '../../ui/theme';
import { useIsCompactHeight } from '../../ui/useIsCompactHeight';
import { useTranslation } from '../../ui/useTranslation';
import { ElapsedTime } from '../shared/time/ElapsedTime';
import { useElapsedMsSince } from '../shared/time/useElapsedMsSince';

/** The content of the dark screen while the torch is the only output. */
export function TorchStatus({ session }: { session: LightSession }): ReactNode {
  const { t } = useTranslation();
  const { mode, pattern, startedAtMonotonicMs } = session;
  const { isTextLarge } = useTheme();
  const isCompactHeight = useIsCompactHeight();
  const hasSpace = !isTextLarge || !isCompactHeight;
  const isPatternDrawn = hasSpace && isFlashingMode(mode);
  const elapsedMs = useElapsedMsSince(isPatternDrawn ? startedAtMonotonicMs : null);

  return (
    <Column isFlexible justify="center" gap="xl">
      <Column>
        <EmptyState icon={Flashlight} title={t('light.running.flashOn')} body={t('light.running.aim')} />
      </Column>
      {isPatternDrawn && (
        <SignalPattern pattern={pattern} periodCount={getDrawnPeriodCount(pattern)} elapsedMs={elapsedMs} />
      )}
      {hasSpace && (
        <Column align="center">
          <ElapsedTime getElapsedMs={(clock) => clock.getMonotonicMs() - startedAtMonotonicMs} />
        </Column>
      )}
    </Column>
  );
}
