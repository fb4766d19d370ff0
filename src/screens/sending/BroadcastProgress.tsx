import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isSafeText } from '../../core/message/templates';
import { joinDetails } from '../../i18n/joinDetails';
import { translateMessageText } from '../../i18n/translateMessageText';
import type { ActiveBroadcast } from '../../services/mesh/BroadcastService';
import { CardRow } from '../../ui/CardRow';
import { LocationSwitchRow } from '../shared/LocationSwitchRow';
import { MeshWarning } from '../shared/MeshWarning';
import { PeerCount } from '../shared/PeerCount';
import { ReplyCards } from '../shared/ReplyCards';
import { getMessageIcon } from '../shared/templateIcons';
import { useMeshStatus } from '../shared/useMeshStatus';
import { useRepliesToOwnMessage } from '../shared/useRepliesToOwnMessage';
import { DeliverySteps } from './DeliverySteps';
import { RepeatCountdown } from './RepeatCountdown';

export function BroadcastProgress({ broadcast }: { broadcast: ActiveBroadcast }): ReactNode {
  const { t } = useTranslation();
  const { id, text, senderTag, location, isForwarded, acknowledgedPeerCount, nextRepeatAtMs } = broadcast;
  const mesh = useMeshStatus();
  const isOwnCallForHelp = !isForwarded && !isSafeText(text);
  const replies = useRepliesToOwnMessage(isOwnCallForHelp ? id : undefined);
  const hasNoPeers = acknowledgedPeerCount === 0 && mesh.status === 'searching';

  return (
    <>
      <CardRow
        icon={getMessageIcon(text)}
        title={translateMessageText(t, text)}
        detail={joinDetails(senderTag, t(location ? 'send.withPosition' : 'send.withoutPosition'))}
      />
      {isOwnCallForHelp && !location && <LocationSwitchRow />}
      <MeshWarning />
      <ReplyCards replies={replies} />
      <PeerCount
        count={acknowledgedPeerCount}
        title={hasNoPeers ? mesh.title : t('send.phonesReached', { count: acknowledgedPeerCount })}
        detail={hasNoPeers && isOwnCallForHelp ? t('send.useLightAndSound') : undefined}
      />
      <DeliverySteps
        acknowledgedPeerCount={acknowledgedPeerCount}
        replyCount={isOwnCallForHelp ? replies.length : null}
      />
      {mesh.isRunning && <RepeatCountdown nextRepeatAtMs={nextRepeatAtMs} />}
    </>
  );
}
