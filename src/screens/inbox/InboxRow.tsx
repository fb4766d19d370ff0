import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Footprints from 'lucide-react-native/icons/footprints';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { InboxEntry } from '../../core/message/message';
import { isSafeText } from '../../core/message/templates';
import { joinDetails } from '../../i18n/joinDetails';
import { translateMessageText } from '../../i18n/translateMessageText';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { StatusDot } from '../../ui/StatusDot';
import { SwipeableRow } from '../../ui/SwipeableRow';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { CHANNEL_ICONS } from '../shared/channels';
import { describeChannel, describeEntryAge } from '../shared/describeEntry';
import { useClockValue } from '../shared/useClockValue';
import { useServices } from '../shared/useServices';
import { useDeleteEntry } from '../shared/useDeleteEntry';
import { useReplies } from '../shared/useReplies';
import { useLocationSummary } from './useLocationSummary';

interface StatusLine {
  icon: LucideIcon;
  text: string;
}

function useStatusLines(entry: InboxEntry): StatusLine[] {
  const { t } = useTranslation();
  const locationSummary = useLocationSummary(entry.location);
  const replies = useReplies(entry.id);
  if (entry.kind === 'safe')
    return isSafeText(entry.text) ? [] : [{ icon: CircleCheck, text: t('inbox.safeNow') }];

  const lines: StatusLine[] = [];
  if (locationSummary !== null) lines.push({ icon: Navigation, text: locationSummary });
  if (replies.length > 0) {
    const isOnlyOwn = replies.every(({ isOwn }) => isOwn);
    const text = isOnlyOwn ? t('inbox.ownReply') : t('inbox.comingCount', { count: replies.length });
    lines.push({ icon: Footprints, text });
  }
  return lines;
}

export function InboxRow({ entry }: { entry: InboxEntry }): ReactNode {
  const { t } = useTranslation();
  const { isTextLarge } = useTheme();
  const deleteEntry = useDeleteEntry();
  const { steadyClock } = useServices();
  const age = useClockValue(() => describeEntryAge(t, entry, steadyClock.getSteadyMs()));
  const statusLines = useStatusLines(entry);
  const { id, isRead } = entry;
  const text = translateMessageText(t, entry.text);
  const origin = joinDetails(entry.senderTag ?? t('common.senderTag.none'), describeChannel(t, entry));

  return (
    <SwipeableRow
      itemId={id}
      label={[text, !isRead && t('inbox.unread'), origin, age, ...statusLines.map((line) => line.text)]}
      onPress={() => router.navigate({ pathname: '/message', params: { id } })}
      onDelete={() => deleteEntry(id)}
    >
      <Row gap="md" align="start">
        <Icon
          icon={isSafeText(entry.text) ? CircleCheck : CHANNEL_ICONS[entry.channel]}
          tone={isRead ? 'secondary' : 'accent'}
        />
        <View style={styles.texts}>
          <Row gap="sm" justify="between">
            <Text variant="title" weight={isRead ? 'regular' : 'bold'} maxLineCount={2}>
              {text}
            </Text>
            {!isRead && <StatusDot />}
          </Row>
          <View style={!isTextLarge && styles.details}>
            <Text variant="detail" tone="secondary">
              {origin}
            </Text>
            <View>
              <Text variant="detail" tone="secondary">
                {age}
              </Text>
            </View>
          </View>
          {statusLines.map((line) => (
            <Row key={line.text} gap="sm">
              <Icon icon={line.icon} size="small" />
              <Text variant="detail" weight="bold">
                {line.text}
              </Text>
            </Row>
          ))}
        </View>
      </Row>
    </SwipeableRow>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: spacing.xs },
  details: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
});
