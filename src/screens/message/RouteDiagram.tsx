import type { LucideIcon } from 'lucide-react-native';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import type { InboxEntry } from '../../core/message/message';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { colors, spacing } from '../../ui/tokens';
import { useTranslation } from '../../ui/useTranslation';
import { CHANNEL_ICONS } from '../shared/message/channels';
import { getMessageIcon } from '../shared/message/templateIcons';

const ENDPOINT_SIZE = 64;
const LINK_WIDTH = 3;

function Endpoint({ icon, isSender = false }: { icon: LucideIcon; isSender?: boolean }): ReactNode {
  const { accentColor } = useTheme();
  return (
    <View style={[styles.endpoint, { borderColor: isSender ? accentColor : colors.outline }]}>
      <Icon icon={icon} size="large" tone={isSender ? 'accent' : 'primary'} />
    </View>
  );
}

function Link({ isLive }: { isLive: boolean }): ReactNode {
  const { accentColor } = useTheme();
  return (
    <View style={styles.link}>
      <Svg width="100%" height={LINK_WIDTH}>
        <Line
          x1="0"
          x2="100%"
          y1="50%"
          y2="50%"
          stroke={isLive ? accentColor : colors.outline}
          strokeWidth={LINK_WIDTH}
          strokeDasharray={isLive ? undefined : '3 5'}
        />
      </Svg>
    </View>
  );
}

/** Draws the message's route: its channel, or one phone for each relay. A live link is solid. */
export function RouteDiagram({ entry, isLive }: { entry: InboxEntry; isLive: boolean }): ReactNode {
  const { t } = useTranslation();
  const relayCount = isLive || entry.channel !== 'mesh' ? 0 : entry.hops;
  const icons =
    relayCount === 0 ? [CHANNEL_ICONS[entry.channel]] : Array<LucideIcon>(relayCount).fill(Smartphone);

  return (
    <View aria-hidden style={styles.diagram}>
      <Column gap="sm">
        <Row gap="xs">
          <Endpoint icon={getMessageIcon(entry.text)} isSender />
          {icons.map((icon, index) => (
            <Fragment key={index}>
              <Link isLive={isLive} />
              <Icon
                icon={icon}
                size={icons.length > 2 ? 'small' : 'medium'}
                tone={isLive ? 'accent' : 'secondary'}
              />
            </Fragment>
          ))}
          <Link isLive={isLive} />
          <Endpoint icon={UserRound} />
        </Row>
        <Row justify="between">
          {[t('inbox.search.sender'), t('inbox.plot.you')].map((text) => (
            <View key={text} style={styles.caption}>
              <Text variant="label" tone="secondary" align="center">
                {text}
              </Text>
            </View>
          ))}
        </Row>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { paddingVertical: spacing.sm },
  endpoint: {
    width: ENDPOINT_SIZE,
    height: ENDPOINT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: ENDPOINT_SIZE / 2,
  },
  link: { flex: 1 },
  caption: { minWidth: ENDPOINT_SIZE },
});
