import type { ReactNode } from 'react';
import { getLastContactAtSteadyMs } from '../../core/inbox/entryStatus';
import type { InboxEntry } from '../../core/message/message';
import { SECOND_MS } from '../../core/time';
import { joinDetails } from '../../i18n/joinDetails';
import { DetailRow } from '../../ui/DetailRow';
import { Column } from '../../ui/layout';
import { useTranslation } from '../../ui/useTranslation';
import { describeChannel } from '../shared/message/describeEntry';
import { useAgeText } from '../shared/time/useAgeText';
import { useFormatter } from '../shared/useFormatter';
import { useServices } from '../shared/useServices';
import { LocationRows } from './LocationRows';

function TimeRow({ label, timeSteadyMs }: { label: string; timeSteadyMs: number | null }): ReactNode {
  const { formatDateTime } = useFormatter();
  const { steadyClock } = useServices();
  const age = useAgeText(timeSteadyMs);
  if (timeSteadyMs === null) return null;
  const isDateKnown = !steadyClock.hasGapSince(timeSteadyMs);
  const value = isDateKnown ? formatDateTime(steadyClock.convertToUnixMs(timeSteadyMs)) : joinDetails(age);
  return <DetailRow label={label} value={value} />;
}

/** The sender's clock may be wrong, and `ts` may be outside the range of a date. */
function SenderTimeRow({ ts }: { ts: number }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const senderUnixMs = new Date(ts * SECOND_MS).getTime();
  if (Number.isNaN(senderUnixMs)) return null;
  return <DetailRow label={t('message.sentBySenderClock')} value={formatDateTime(senderUnixMs)} />;
}

export function MessageMetadata({ entry }: { entry: InboxEntry }): ReactNode {
  const { t } = useTranslation();
  const { batteryPercent, kind, location, ts } = entry;
  const lastContactAtSteadyMs = getLastContactAtSteadyMs(entry);
  return (
    <Column>
      {location && <LocationRows label={t('message.position')} location={location} />}
      {kind === 'distress' && batteryPercent !== null && (
        <DetailRow label={t('inbox.rows.battery')} value={t('common.percent', { value: batteryPercent })} />
      )}
      <DetailRow label={t('message.cameBy')} value={describeChannel(t, entry)} />
      <TimeRow label={t('inbox.rows.started')} timeSteadyMs={entry.startedAtSteadyMs} />
      <TimeRow label={t('inbox.rows.lastHeard')} timeSteadyMs={lastContactAtSteadyMs} />
      {lastContactAtSteadyMs === null && ts !== null && <SenderTimeRow ts={ts} />}
      <TimeRow label={t('message.received')} timeSteadyMs={entry.receivedAtSteadyMs} />
    </Column>
  );
}
