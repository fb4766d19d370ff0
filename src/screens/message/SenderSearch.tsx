import { useFocusEffect } from 'expo-router';
import type { ReactNode } from 'react';
import { isInDirectRange } from '../../core/inbox/entryStatus';
import type { InboxEntry, MessageLocation } from '../../core/message/message';
import { describeContact } from '../../i18n/describeEntryTime';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useTranslation } from '../../ui/useTranslation';
import { useDistance } from '../shared/location/useDistance';
import { useClockValue } from '../shared/time/useClockValue';
import { useServices } from '../shared/useServices';
import { LocationRows } from './LocationRows';
import { RouteDiagram } from './RouteDiagram';

function ContactLocation({ location }: { location: MessageLocation }): ReactNode {
  const { t } = useTranslation();
  const distance = useDistance(location);
  return (
    <Section title={t('inbox.search.contactTitle')} gap="xs">
      <Text variant="detail" tone="secondary">
        {t('inbox.search.contactBody')}
      </Text>
      {distance?.hasDirection && (
        <Text weight="bold">{t('inbox.search.contactDistance', { distance: distance.text })}</Text>
      )}
      <Column>
        <LocationRows label={t('inbox.search.contactPosition')} location={location} />
      </Column>
    </Section>
  );
}

/** For an entry without a location. It runs the GPS receiver, so that a direct contact gets this phone's fix. */
export function SenderSearch({ entry }: { entry: InboxEntry }): ReactNode {
  const { t } = useTranslation();
  const { location, steadyClock } = useServices();
  const contact = useClockValue(() => describeContact(t, steadyClock, entry));
  const isLive = useClockValue(() => isInDirectRange(entry, steadyClock));
  const receiverLocation = entry.directContact?.receiverLocation;

  useFocusEffect(location.startTracking);

  return (
    <>
      <Card isHighlighted={isLive}>
        <Text variant="label" tone="secondary">
          {t('message.noPositionTitle')}
        </Text>
        <RouteDiagram entry={entry} isLive={isLive} />
        <Column gap="xs">
          {contact !== null && <Text variant="title">{contact}</Text>}
          <Text variant="detail" tone="secondary">
            {t(isLive ? 'inbox.search.inRangeBody' : 'message.noPositionBody')}
          </Text>
        </Column>
      </Card>
      {receiverLocation && <ContactLocation location={receiverLocation} />}
    </>
  );
}
