import { router } from 'expo-router';
import List from 'lucide-react-native/icons/list';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactNode, useMemo } from 'react';
import { useStore } from 'zustand';
import { isEntryOpen } from '../../core/inbox/entryStatus';
import { sortEntries } from '../../core/inbox/sortEntries';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Text } from '../../ui/Text';
import { useTranslation } from '../../ui/useTranslation';
import { AppScreen } from '../shared/frame/AppScreen';
import { FocusEffect } from '../shared/frame/FocusEffect';
import { OwnLocationCallout } from '../shared/location/OwnLocationCallout';
import { useOrigin } from '../shared/location/useOrigin';
import { useServices } from '../shared/useServices';
import { EntryPlot } from './EntryPlot';

export function PlotScreen(): ReactNode {
  const { t } = useTranslation();
  const { inbox, location } = useServices();
  const entries = useStore(inbox.store, (state) => state.entries);
  const openEntries = useMemo(() => sortEntries(entries.filter(isEntryOpen), 'urgency', null), [entries]);
  const ownOrigin = useOrigin();
  const firstLocation = openEntries.find((entry) => entry.location !== null)?.location;

  return (
    <AppScreen
      title={t('inbox.plot.title')}
      actions={
        <Button icon={List} label={t('inbox.plot.showList')} onPress={() => router.dismissTo('/inbox')} />
      }
    >
      <FocusEffect effect={location.startTracking} />
      {firstLocation ? (
        <>
          <OwnLocationCallout />
          {!ownOrigin && (
            <Text variant="detail" tone="secondary" align="center">
              {t('inbox.plot.centeredOnEntry')}
            </Text>
          )}
          <EntryPlot entries={openEntries} origin={ownOrigin ?? firstLocation} />
        </>
      ) : (
        <EmptyState icon={MapPinOff} title={t('inbox.plot.emptyTitle')} body={t('inbox.plot.emptyBody')} />
      )}
    </AppScreen>
  );
}
