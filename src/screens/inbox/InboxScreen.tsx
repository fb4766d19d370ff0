import { router, useFocusEffect } from 'expo-router';
import Antenna from 'lucide-react-native/icons/antenna';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { AppScreen } from '../shared/AppScreen';
import { useServices } from '../shared/useServices';
import { EmptyInbox } from './EmptyInbox';
import { InboxList } from './InboxList';

const MAX_BADGE_COUNT = 99;

function UnreadBadge({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  if (count === 0) return null;
  const text =
    count <= MAX_BADGE_COUNT
      ? t('inbox.newCount', { count })
      : t('inbox.manyNew', { limit: MAX_BADGE_COUNT });
  return <Badge text={text} tone="primary" />;
}

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const { alerts, inbox, location } = useServices();
  const { entries, unreadCount } = useStore(inbox.store);
  const isEmpty = entries.length === 0;

  useFocusEffect(
    useCallback(() => {
      // A reply to the user's own message has no entry, so the list does not replace its alert.
      if (alerts.store.getState().alert?.type !== 'reply') alerts.dismissAlert();
      void location.loadLastKnownFix();
    }, [alerts, location]),
  );

  return (
    <AppScreen
      title={t('inbox.title')}
      headerAccessory={<UnreadBadge count={unreadCount} />}
      hasOwnScroll={!isEmpty}
      actions={
        isEmpty && (
          <Button
            icon={Antenna}
            label={t('inbox.listenOrScan')}
            onPress={() => router.navigate('/receive')}
          />
        )
      }
    >
      {isEmpty ? <EmptyInbox /> : <InboxList entries={entries} />}
    </AppScreen>
  );
}
