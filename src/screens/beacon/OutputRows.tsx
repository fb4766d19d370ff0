import Flashlight from 'lucide-react-native/icons/flashlight';
import Volume2 from 'lucide-react-native/icons/volume-2';
import Waypoints from 'lucide-react-native/icons/waypoints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { TEMPLATE_TEXTS } from '../../core/message/templates';
import { getRemainingGapMs } from '../../core/signal/pattern';
import { getSignalPattern } from '../../core/signal/soundSignal';
import { SECOND_MS } from '../../core/time';
import { joinDetails } from '../../i18n/joinDetails';
import { translateMessageText } from '../../i18n/translateMessageText';
import type { BeaconSession } from '../../services/createBeaconService';
import { isWhistlePlaying } from '../../services/createBeaconWhistle';
import { SwitchRow } from '../../ui/SwitchRow';
import { useClockValue } from '../shared/useClockValue';
import { useMeshStatus } from '../shared/useMeshStatus';
import { useOpenRevision } from '../shared/useOpenRevision';
import { useServices } from '../shared/useServices';

/** A shorter gap lies between two blasts, and is too short to hear an answer. */
const MIN_LISTENING_GAP_SECONDS = 2;

export function LightRow({
  session: { lightOutput, isPowerSavingEnabled },
}: {
  session: BeaconSession;
}): ReactNode {
  const { t } = useTranslation();
  const { beacon } = useServices();
  const pattern = isPowerSavingEnabled ? 'alpine' : 'morse';
  return (
    <SwitchRow
      icon={Flashlight}
      title={t('beacon.light')}
      detail={
        lightOutput === 'off'
          ? t('beacon.off')
          : t(`beacon.lightDetails.${lightOutput === 'screen' ? 'screen' : pattern}`)
      }
      isOn={lightOutput !== 'off'}
      onChange={beacon.setLightEnabled}
    />
  );
}

export function WhistleRow(): ReactNode {
  const { t } = useTranslation();
  const { beacon, sound } = useServices();
  const session = useStore(sound.store, (state) => (isWhistlePlaying(state) ? state.session : null));
  const detail = useClockValue(() => {
    if (!session) return t('beacon.off');
    if (session.status !== 'playing') return t('beacon.whistleWaiting');
    const gapSeconds = Math.ceil(
      getRemainingGapMs(getSignalPattern(session.signal), sound.getElapsedMs()) / SECOND_MS,
    );
    return gapSeconds < MIN_LISTENING_GAP_SECONDS
      ? t('beacon.whistleSounding')
      : t('beacon.whistleQuiet', { count: gapSeconds });
  });
  return (
    <SwitchRow
      icon={Volume2}
      title={t('beacon.whistle')}
      detail={detail}
      isOn={session !== null}
      onChange={beacon.setWhistleEnabled}
    />
  );
}

export function BroadcastRow(): ReactNode {
  const { t } = useTranslation();
  const { beacon, broadcast } = useServices();
  const distressBroadcast = useStore(broadcast.store, (state) => state.progress);
  const revision = useOpenRevision();
  const { isRunning, peerCount, title } = useMeshStatus();

  function getDetail(): string {
    if (!distressBroadcast || !revision) return t('beacon.off');
    const { acknowledgedPeerCount: reachedCount } = distressBroadcast;
    const { location, text } = revision;
    const progress =
      isRunning && reachedCount + peerCount > 0 ? t('beacon.reached', { reachedCount, peerCount }) : title;
    // The second line says where the message differs from the SOS with a position that the user expects.
    const differences = joinDetails(
      text !== TEMPLATE_TEXTS.sos && translateMessageText(t, text),
      !location && t('send.withoutPosition'),
    );
    return [progress, differences].filter(Boolean).join('\n');
  }

  return (
    <SwitchRow
      icon={Waypoints}
      title={t('beacon.nearbyPhones')}
      detail={getDetail()}
      isOn={distressBroadcast !== null}
      onChange={beacon.setBroadcastEnabled}
    />
  );
}
