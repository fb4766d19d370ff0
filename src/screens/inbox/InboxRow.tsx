import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isEntryOpen } from '../../core/inbox/entryStatus';
import type { InboxEntry } from '../../core/message/message';
import { joinDetails } from '../../i18n/joinDetails';
import { Icon, ICON_SIZES } from '../../ui/Icon';
import { StatusDot } from '../../ui/StatusDot';
import { StaticRow, SwipeableRow } from '../../ui/SwipeableRow';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { getMessageIcon } from '../shared/message/templateIcons';
import { useReplies } from '../shared/message/useReplies';
import { describeRow, type RowContext } from './describeRow';

interface Props {
  entry: InboxEntry;
  /** A new object whenever a distance or an age may have changed. */
  context: RowContext;
  /** Omits the icon and the swipe gesture, which are slow to mount. */
  isTextOnly: boolean;
  onDelete: (id: string) => void;
}

export const InboxRow = memo(function InboxRow({ entry, context, isTextOnly, onDelete }: Props): ReactNode {
  const { id, isRead } = entry;
  const replies = useReplies(id);
  const { title, details, distance, caveat, status, sender, route, age } = describeRow(
    context,
    entry,
    replies,
  );
  const icon = isEntryOpen(entry) ? getMessageIcon(entry.text) : CircleCheck;
  const label = [
    title,
    !isRead && context.t('inbox.unread'),
    details,
    distance,
    caveat,
    status,
    age,
    sender,
    route,
  ];
  const openEntry = (): void => router.navigate({ pathname: '/message', params: { id } });

  const content = (
    <View style={styles.row}>
      {isTextOnly ? (
        <View style={styles.iconPlaceholder} />
      ) : (
        <Icon icon={icon} tone={isRead ? 'secondary' : 'accent'} />
      )}
      <View style={styles.texts}>
        <Text variant="title" weight={isRead ? 'regular' : 'bold'} maxLineCount={2}>
          {title}
        </Text>
        {details !== '' && (
          <Text variant="compact" tone="accent">
            {details}
          </Text>
        )}
        {distance !== '' && <Text variant="compact">{distance}</Text>}
        {caveat !== '' && (
          <Text variant="caption" tone="secondary">
            {caveat}
          </Text>
        )}
        {status !== '' && <Text variant="detail">{status}</Text>}
        <Text variant="caption" tone="secondary">
          {`${sender}\n${joinDetails(age, route)}`}
        </Text>
      </View>
      {!isRead && (
        <View style={styles.unreadMark}>
          <StatusDot />
        </View>
      )}
    </View>
  );

  if (isTextOnly)
    return (
      <StaticRow label={label} onPress={openEntry}>
        {content}
      </StaticRow>
    );
  return (
    <SwipeableRow itemId={id} label={label} onPress={openEntry} onDelete={() => onDelete(id)}>
      {content}
    </SwipeableRow>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  iconPlaceholder: { width: ICON_SIZES.medium },
  texts: { flex: 1, gap: spacing.xs / 2 },
  unreadMark: { paddingTop: spacing.sm },
});
