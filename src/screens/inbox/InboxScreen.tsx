import { router } from 'expo-router';
import Antenna from 'lucide-react-native/icons/antenna';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactNode, useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { isEntryOpen } from '../../core/inbox/entryStatus';
import type { InboxEntry } from '../../core/message/message';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Deferred } from '../../ui/Deferred';
import { Pair, Row } from '../../ui/layout';
import { sizes } from '../../ui/tokens';
import { useTranslation } from '../../ui/useTranslation';
import { AppScreen } from '../shared/frame/AppScreen';
import { FocusEffect } from '../shared/frame/FocusEffect';
import { ShareButton } from '../shared/report/ShareButton';
import { useServices } from '../shared/useServices';
import { EmptyInbox } from './EmptyInbox';
import { InboxList } from './InboxList';
import { MuteButton } from './MuteButton';

const MAX_BADGE_COUNT = 99;

function UnreadBadge(): ReactNode {
  const { t } = useTranslation();
  const count = useStore(useServices().inbox.store, (state) => state.unreadCount);
  if (count === 0) return null;
  const text =
    count <= MAX_BADGE_COUNT
      ? t('inbox.newCount', { count })
      : t('inbox.manyNew', { limit: MAX_BADGE_COUNT });
  return <Badge text={text} tone="primary" />;
}

function InboxActions({ openEntries }: { openEntries: readonly InboxEntry[] }): ReactNode {
  const { t } = useTranslation();
  const shareButton = <ShareButton variant="primary" entries={openEntries} />;
  if (!openEntries.some(({ location }) => location !== null)) return shareButton;
  return (
    <Pair isAlwaysSideBySide>
      <Button icon={LocateFixed} label={t('inbox.plot.title')} onPress={() => router.navigate('/plot')} />
      {shareButton}
    </Pair>
  );
}

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const { alerts, inbox } = useServices();
  const entries = useStore(inbox.store, (state) => state.entries);
  const openEntries = useMemo(() => entries.filter(isEntryOpen), [entries]);
  const isEmpty = entries.length === 0;

  const dismissEntryAlert = useCallback(() => {
    // A reply to the user's own message has no entry, so the list does not replace its alert.
    if (alerts.store.getState().alert?.type !== 'reply') alerts.dismissAlert();
  }, [alerts]);

  return (
    <AppScreen
      title={t('inbox.title')}
      headerAccessory={
        <Row gap="xs">
          <UnreadBadge />
          <Deferred placeholderSize={{ width: sizes.touchTarget, height: sizes.touchTarget }}>
            <MuteButton />
          </Deferred>
        </Row>
      }
      hasOwnScroll={!isEmpty}
      actions={
        isEmpty ? (
          <Button
            icon={Antenna}
            label={t('inbox.listenOrScan')}
            onPress={() => router.navigate('/receive')}
          />
        ) : (
          openEntries.length > 0 && (
            <Deferred placeholderSize={{ height: sizes.rescueTarget }}>
              <InboxActions openEntries={openEntries} />
            </Deferred>
          )
        )
      }
    >
      <FocusEffect effect={dismissEntryAlert} />
      {isEmpty ? <EmptyInbox /> : <InboxList entries={entries} openEntries={openEntries} />}
    </AppScreen>
  );
}
