import { type ReactNode, useEffect } from 'react';
import { type CprMode, isSwapCueDue } from '../../core/signal/cpr';
import { Column, Row } from '../../ui/layout';
import { ScrollIntoView } from '../../ui/ScrollIntoView';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { useIsCompactLayout } from '../../ui/useIsCompactLayout';
import { useTranslation } from '../../ui/useTranslation';
import { PlaybackWarning } from '../shared/signal/PlaybackWarning';
import { useClockValue } from '../shared/time/useClockValue';
import { useServices } from '../shared/useServices';
import { BeatRing } from './BeatRing';
import { HandPositionDrawing } from './HandPositionDrawing';
import { useCprBeat } from './useCprBeat';

interface Props {
  mode: CprMode;
}

function SwapCue(): ReactNode {
  const text = useTranslation().t('cpr.swap');
  const { announceText, playHaptic } = useTheme();
  useEffect(() => {
    announceText(text);
    playHaptic('success');
  }, [announceText, playHaptic, text]);
  return (
    <Text weight="bold" tone="accent" align="center">
      {text}
    </Text>
  );
}

/** The instruction comes first, so that it stays visible when an alert or large text reduces the height. */
export function CprPacer({ mode }: Props): ReactNode {
  const { t } = useTranslation();
  const { sound } = useServices();
  const { isTextLarge } = useTheme();
  const isCompact = useIsCompactLayout();
  const { phase, pulse } = useCprBeat(mode);
  const isSwapDue = useClockValue(() => isSwapCueDue(mode, sound.getElapsedMs()));
  const { beatNumber, breathNumber, roundNumber } = phase;
  const instruction = breathNumber === null ? 'push' : 'breathe';
  const beatCaption = mode === '30:2' ? t('cpr.round', { roundNumber }) : t('cpr.keepGoing');

  return (
    <>
      <ScrollIntoView key={mode}>
        <Column gap="xs">
          <Text variant={isCompact ? 'title' : 'headline'} align="center" isHeading>
            {t(`cpr.${instruction}.title`)}
          </Text>
          {isSwapDue && !isTextLarge && <SwapCue />}
        </Column>
      </ScrollIntoView>
      <BeatRing
        filledTickCount={beatNumber}
        value={breathNumber ?? beatNumber}
        caption={breathNumber === null ? beatCaption : t('cpr.breath', { breathNumber })}
        isPaused={breathNumber !== null}
        pulse={pulse}
      />
      {/* Above the ring, a large cue and an alert would push the count out of view. */}
      {isSwapDue && isTextLarge && <SwapCue />}
      <PlaybackWarning />
      <Row gap="md">
        <HandPositionDrawing size={isCompact ? 72 : 96} />
        <Text weight="bold">{t(`cpr.${instruction}.detail`)}</Text>
      </Row>
    </>
  );
}
