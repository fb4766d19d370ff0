import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useCallback } from 'react';
import { useStore } from 'zustand';
import type { InboxEntry } from '../../core/message/message';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { useTranslation } from '../../ui/useTranslation';
import { AppScreen } from '../shared/frame/AppScreen';
import { goBack } from '../shared/frame/goBack';
import { useDeleteEntry } from '../shared/message/useDeleteEntry';
import { useServices } from '../shared/useServices';
import { MessageActions } from './MessageActions';
import { MessageContent } from './MessageContent';

function MissingMessage(): ReactNode {
  const { t } = useTranslation();
  return (
    <AppScreen
      title={t('message.title')}
      actions={
        <Button icon={Inbox} label={t('message.openInbox')} onPress={() => router.dismissTo('/inbox')} />
      }
    >
      <EmptyState icon={MessageSquareOff} title={t('message.missingTitle')} body={t('message.missingBody')} />
    </AppScreen>
  );
}

function Message({ entry }: { entry: InboxEntry }): ReactNode {
  const { t } = useTranslation();
  const { alerts, inbox } = useServices();
  const deleteEntry = useDeleteEntry();
  const { id, isRead } = entry;

  useFocusEffect(
    useCallback(() => {
      if (!isRead) inbox.markRead(id);
    }, [id, inbox, isRead]),
  );
  // On focus only: a more urgent revision must still alert while this screen is open on a locked phone.
  useFocusEffect(useCallback(() => alerts.markEntrySeen(id), [alerts, id]));

  function deleteMessage(): void {
    deleteEntry(id);
    goBack();
  }

  return (
    <AppScreen
      title={t('message.title')}
      headerAccessory={<IconButton icon={Trash} label={t('message.delete')} onPress={deleteMessage} />}
      actions={<MessageActions entry={entry} />}
    >
      <MessageContent entry={entry} />
    </AppScreen>
  );
}

export function MessageScreen(): ReactNode {
  const { id } = useLocalSearchParams();
  const { inbox } = useServices();
  const entry = useStore(inbox.store, () => (typeof id === 'string' ? inbox.getEntry(id) : undefined));
  return entry ? <Message key={entry.id} entry={entry} /> : <MissingMessage />;
}
