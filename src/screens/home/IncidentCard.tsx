import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import type { IncidentRevision } from '../../core/incident/revision';
import { describeReply } from '../../i18n/describeAlert';
import { joinDetails } from '../../i18n/joinDetails';
import { translateMessageText } from '../../i18n/translateMessageText';
import { Button } from '../../ui/Button';
import { Card, useCardIcon } from '../../ui/Card';
import { CardRow } from '../../ui/CardRow';
import { IconButton } from '../../ui/IconButton';
import { Pair } from '../../ui/layout';
import { RowContent } from '../../ui/RowContent';
import { useTranslation } from '../../ui/useTranslation';
import { navigateAfterOutput } from '../shared/frame/navigateAfterOutput';
import { useFocusedStore } from '../shared/frame/useFocusedStore';
import { SafePromptSheet } from '../shared/incident/SafePromptSheet';
import { useOpenRevision } from '../shared/incident/useOpenRevision';
import { useMeshStatus } from '../shared/mesh/useMeshStatus';
import { getMessageIcon } from '../shared/message/templateIcons';
import { useReplies } from '../shared/message/useReplies';
import { useReplyAgeText } from '../shared/message/useReplyAgeText';
import { useAgeText } from '../shared/time/useAgeText';
import { useServices } from '../shared/useServices';

/** Returns the incident's age and state, and its latest reply on a second line. */
function useIncidentDetail({ id, startedAtSteadyMs }: IncidentRevision, status: string): string {
  const { t } = useTranslation();
  const age = useAgeText(startedAtSteadyMs);
  const reply = useReplies(id).at(-1);
  const replyAge = useReplyAgeText(reply);
  const lines = [
    joinDetails(status, t('home.incident.started', { age })),
    reply && joinDetails(describeReply(t, reply), replyAge),
  ];
  return lines.filter(Boolean).join('\n');
}

function RunningIncident({
  revision,
  isBeaconOn,
}: {
  revision: IncidentRevision;
  isBeaconOn: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const mesh = useMeshStatus();
  const meshStatus = mesh.isRunning ? t('send.broadcasting') : t('send.notSending', { reason: mesh.title });
  return (
    <CardRow
      isHighlighted
      icon={getMessageIcon(revision.text)}
      title={translateMessageText(t, revision.text)}
      maxTitleLineCount={2}
      detail={useIncidentDetail(revision, isBeaconOn ? t('beacon.title') : meshStatus)}
      onPress={() => router.navigate(isBeaconOn ? '/beacon' : '/sending')}
    />
  );
}

function StoppedIncident({ revision }: { revision: IncidentRevision }): ReactNode {
  const { t } = useTranslation();
  const { beacon, clock, incident, sender } = useServices();
  const isBeaconInterrupted = useStore(beacon.store, (state) => state.isInterrupted);
  const isPlaying = useFocusedStore(incident.store, (state) => state.activeChannels.includes('acoustic'));
  const stoppedStatus = t(isBeaconInterrupted ? 'home.incident.beaconInterrupted' : 'send.stoppedTitle');
  const detail = useIncidentDetail(revision, isPlaying ? t('acoustic.playingTitle') : stoppedStatus);
  const icon = useCardIcon(getMessageIcon(revision.text));
  const [isSafeSheetOpen, setIsSafeSheetOpen] = useState(false);

  function resumeIncident(): void {
    if (isBeaconInterrupted) beacon.resumeBeacon();
    else sender.sendMessage('mesh', revision.text);
    navigateAfterOutput(clock, isBeaconInterrupted ? '/beacon' : '/sending');
  }

  function dismissIncident(): void {
    beacon.dismissInterruptedBeacon();
    incident.dismissIncident();
  }

  return (
    <Card isHighlighted>
      <RowContent
        icon={icon}
        title={translateMessageText(t, revision.text)}
        maxTitleLineCount={2}
        detail={detail}
        trailing={<IconButton icon={X} label={t('common.dismiss')} onPress={dismissIncident} />}
      />
      <Pair>
        <Button label={t('home.incident.safe')} onPress={() => setIsSafeSheetOpen(true)} />
        <Button variant="primary" label={t('home.incident.resume')} onPress={resumeIncident} />
      </Pair>
      {isSafeSheetOpen && (
        <SafePromptSheet
          onDecline={() => setIsSafeSheetOpen(false)}
          onSent={() => router.navigate('/sending')}
        />
      )}
    </Card>
  );
}

/** The user's open incident, until it is closed or dismissed. */
export function IncidentCard(): ReactNode {
  const { incident } = useServices();
  const revision = useOpenRevision();
  const { isDismissed, activeChannels } = useFocusedStore(incident.store, (state) => state);
  if (!revision) return null;
  const isBeaconOn = activeChannels.includes('beacon');
  if (isBeaconOn || activeChannels.includes('mesh'))
    return <RunningIncident revision={revision} isBeaconOn={isBeaconOn} />;
  return isDismissed ? null : <StoppedIncident revision={revision} />;
}
