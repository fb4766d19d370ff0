import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';
import type { DistressAlert } from '../../../core/message/MessageAlert';
import { describeDistressAlert, type DistressDescription } from '../../../i18n/describeAlert';
import { EmergencyBanner } from '../../../ui/EmergencyBanner';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { useIsCompactLayout } from '../../../ui/useIsCompactLayout';
import { useTranslation } from '../../../ui/useTranslation';
import { useClockValue } from '../time/useClockValue';
import { useFormatter } from '../useFormatter';
import { useServices } from '../useServices';

/** Uses the last known fix: a banner may stay unseen for hours, so it does not run the GPS receiver. */
function useDescription(alert: DistressAlert): DistressDescription {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { location, steadyClock } = useServices();
  const fix = useStore(location.store, (state) => state.fix);
  const hasLocation = alert.entry.location !== null;

  useEffect(() => {
    if (hasLocation) void location.loadLastKnownFix();
  }, [hasLocation, location]);

  const getDescription = (): DistressDescription =>
    describeDistressAlert({ t, formatter, clock: steadyClock, fix }, alert);
  // Renders again when an age or a caveat changes.
  useClockValue(() => getDescription().detailLines.join());
  return getDescription();
}

export function DistressBanner({ alert, onOpen }: { alert: DistressAlert; onOpen?: () => void }): ReactNode {
  const { alerts } = useServices();
  const { isTextLarge } = useTheme();
  const isCompact = useIsCompactLayout();
  const { heading, text, distance, detailLines } = useDescription(alert);
  // About three lines of large text fit, so only the message and the distance are shown.
  const hasHeading = !isTextLarge || alert.entryCount > 1;
  return (
    <EmergencyBanner onOpen={onOpen} onDismiss={alerts.dismissAlert}>
      {hasHeading && (
        <Text variant="label" tone="onFill">
          {heading}
        </Text>
      )}
      <Text variant={isCompact ? 'title' : 'headline'} tone="onFill" maxLineCount={isCompact ? 1 : 2}>
        {text}
      </Text>
      <Text variant={isCompact ? 'caption' : 'body'} weight="bold" tone="onFill">
        {distance}
      </Text>
      {detailLines.map((line) => (
        <Text key={line} variant={isCompact ? 'caption' : 'detail'} tone="onFill">
          {line}
        </Text>
      ))}
    </EmergencyBanner>
  );
}
