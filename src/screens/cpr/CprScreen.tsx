import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { CPR_MODES, type CprMode } from '../../core/signal/cpr';
import { Button } from '../../ui/Button';
import { Column, Pair } from '../../ui/layout';
import { LongPressButton } from '../../ui/LongPressButton';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useTheme } from '../../ui/theme';
import { useIsCompactHeight } from '../../ui/useIsCompactHeight';
import { useTranslation } from '../../ui/useTranslation';
import { CallButton } from '../shared/call/CallButton';
import { AppScreen } from '../shared/frame/AppScreen';
import { ElapsedTime } from '../shared/time/ElapsedTime';
import { useServices } from '../shared/useServices';
import { CprInstructions } from './CprInstructions';
import { CprPacer } from './CprPacer';
import { PaediatricNotes } from './PaediatricNotes';

export function CprScreen(): ReactNode {
  const { t } = useTranslation();
  const { sound } = useServices();
  const isCompactHeight = useIsCompactHeight();
  const { isTextLarge } = useTheme();
  const session = useStore(sound.store, (state) => state.session);
  const runningMode = session?.signal.kind === 'cpr' ? session.signal.mode : null;
  const [chosenMode, setChosenMode] = useState<CprMode>(runningMode ?? 'hands-only');
  const mode = runningMode ?? chosenMode;
  const isRunning = session !== null && runningMode !== null;

  function changeMode(nextMode: CprMode): void {
    setChosenMode(nextMode);
    if (isRunning) sound.startSound({ kind: 'cpr', mode: nextMode });
  }

  const mainAction = isRunning ? (
    <LongPressButton
      icon={isCompactHeight ? undefined : Square}
      label={t('common.holdToStop')}
      onLongPress={sound.stopSound}
    />
  ) : (
    <Button
      variant="primary"
      icon={Play}
      label={t('common.start')}
      onPress={() => sound.startSound({ kind: 'cpr', mode })}
    />
  );

  const modeControl = (
    <SegmentedControl
      label={t('cpr.modeLabel')}
      segments={CPR_MODES.map((value) => ({ value, label: t(`cpr.modes.${value}`) }))}
      value={mode}
      onChange={changeMode}
    />
  );
  // At a large text size, the instruction of the running pacer is at the top of the screen.
  const isModeControlFirst = !(isRunning && isTextLarge);

  return (
    <AppScreen
      title={t('cpr.title')}
      ownActivity={isRunning ? 'sound' : undefined}
      headerAccessory={
        isRunning && (
          <ElapsedTime getElapsedMs={(clock) => clock.getMonotonicMs() - session.startedAtMonotonicMs} />
        )
      }
      actions={
        isCompactHeight ? (
          <Pair isAlwaysSideBySide>
            <CallButton isMedical />
            {mainAction}
          </Pair>
        ) : (
          <Column gap="sm">
            <CallButton isMedical />
            {mainAction}
          </Column>
        )
      }
    >
      {isModeControlFirst && modeControl}
      {isRunning ? <CprPacer mode={mode} /> : <CprInstructions mode={mode} />}
      {!isModeControlFirst && modeControl}
      <PaediatricNotes />
    </AppScreen>
  );
}
