import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { composeAcousticText } from '../../core/acoustic/acousticText';
import { getFreshCoordinates } from '../../core/geo/getFreshCoordinates';
import type { Channel } from '../../core/message/message';
import { isSafeText } from '../../core/message/templates';
import { Callout } from '../../ui/Callout';
import { MeshWarning } from '../shared/MeshWarning';
import { useClockValue } from '../shared/useClockValue';
import { useServices } from '../shared/useServices';

/** Says exactly what QR or sound will carry, where that differs from what the user chose. */
function PayloadNotes({ channel, text }: { channel: 'acoustic' | 'qr'; text: string }): ReactNode {
  const { t } = useTranslation();
  const { broadcast, location, settings, sound, steadyClock } = useServices();
  const isShared = useStore(settings.store, (state) => state.locationIncluded) && !isSafeText(text);
  const fix = useStore(location.store, (state) => (isShared ? state.fix : null));
  const isFixFresh = useClockValue(() => getFreshCoordinates(fix, steadyClock.getSteadyMs()) !== null);
  const isSoundPlaying = useStore(sound.store, (state) => state.session !== null);
  const hasOpenMessage = useStore(broadcast.store, (state) => state.openMessages.length > 0);
  const composed = channel === 'acoustic' ? composeAcousticText(text, isFixFresh ? fix : null) : null;

  return (
    <>
      {isSafeText(text) && hasOpenMessage && <Callout isWarning text={t('send.meshCallStaysOpen')} />}
      {composed?.isValid && <Callout icon={AudioLines} title={composed.text} text={t('send.exactText')} />}
      {composed?.isValid && isFixFresh && !composed.hasLocation && (
        <Callout isWarning text={t('send.positionDoesNotFit')} />
      )}
      {composed && isSoundPlaying && <Callout isWarning text={t('send.stopsSound')} />}
      {fix && !isFixFresh && <Callout isWarning text={t('send.positionTooOld')} />}
    </>
  );
}

export function ChannelNotes({ channel, text }: { channel: Channel; text: string | null }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {channel === 'mesh' ? <MeshWarning /> : text !== null && <PayloadNotes channel={channel} text={text} />}
      <Callout text={t('mesh.platformLimit')} />
    </>
  );
}
