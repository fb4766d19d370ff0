import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { FREE_SOUND_IDS, PRO_SOUND_IDS, type SoundId } from '../../core/signal/sounds';
import { DoubleTapGuard } from '../../ui/DoubleTapGuard';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { doubleTapGuardsMs } from '../../ui/tokens';
import { useTranslation } from '../../ui/useTranslation';
import { useProGate } from '../shared/billing/useProGate';
import { AppScreen } from '../shared/frame/AppScreen';
import { PlaybackWarning } from '../shared/signal/PlaybackWarning';
import { useServices } from '../shared/useServices';
import { SoundRow } from './SoundRow';

export function SoundsScreen(): ReactNode {
  const { t } = useTranslation();
  const { sound } = useServices();
  const { isProHidden, proBadge, requirePro } = useProGate();
  const signal = useStore(sound.store, (state) => state.session?.signal);
  // CPR, the tone and the metronome have their own screens, and an activity bar here.
  const playingId = signal?.kind === 'sound' ? signal.id : null;

  function startSound(id: SoundId): void {
    const isCpr = id === 'cpr-pacer';
    // Restarting would reset a running 30:2 count to hands-only.
    if (!isCpr || signal?.kind !== 'cpr') sound.startSound({ kind: 'sound', id });
    if (isCpr) router.navigate('/cpr');
  }

  return (
    <AppScreen
      title={t('sounds.title')}
      ownActivity={playingId ? 'sound' : undefined}
      actions={playingId && <PlaybackWarning />}
    >
      <Column>
        {FREE_SOUND_IDS.map((id) => (
          <SoundRow key={id} id={id} isPlaying={id === playingId} onStart={() => startSound(id)} />
        ))}
      </Column>
      {!isProHidden && (
        <Section title={t('sounds.proSection')} badge={proBadge} gap="none">
          {PRO_SOUND_IDS.map((id) => (
            <SoundRow
              key={id}
              id={id}
              isPlaying={id === playingId}
              lockedLabel={proBadge}
              onStart={() => requirePro(() => startSound(id))}
            />
          ))}
          <ListRow
            title={t('sounds.practice.title')}
            detail={t('sounds.practice.detail')}
            onPress={() => requirePro(() => router.navigate('/tone'))}
          />
        </Section>
      )}
      <DoubleTapGuard key={playingId} durationMs={doubleTapGuardsMs.screen} />
    </AppScreen>
  );
}
