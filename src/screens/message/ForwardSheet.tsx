import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { composeAcousticText } from '../../core/acoustic/acousticText';
import type { Channel, InboxEntry } from '../../core/message/message';
import { getWireText } from '../../core/message/templates';
import type { TextError } from '../../core/message/text';
import type { Translate } from '../../i18n/Translate';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { useTranslation } from '../../ui/useTranslation';
import { CHANNEL_ICONS, CHANNELS, getForwardingRoute } from '../shared/message/channels';
import { useServices } from '../shared/useServices';

interface ChannelOption {
  isAvailable: boolean;
  detail: string;
}

function describeAcousticError(t: Translate, error: TextError): string {
  switch (error.reason) {
    case 'empty':
      return t('message.forward.acousticEmpty');
    case 'too-long':
      return t('message.forward.acousticTooLong', { maxLength: error.maxLength });
    case 'forbidden-character':
      return t('message.forward.acousticCharacter', { character: error.character });
  }
}

function getAcousticOption(t: Translate, entry: InboxEntry): ChannelOption {
  const composed = composeAcousticText(getWireText(entry), null);
  if (!composed.isValid) return { isAvailable: false, detail: describeAcousticError(t, composed.error) };
  return { isAvailable: true, detail: t('message.forward.acoustic') };
}

export function ForwardSheet({ entry, onClose }: { entry: InboxEntry; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { sender } = useServices();
  const options: Record<Channel, ChannelOption> = {
    mesh: { isAvailable: true, detail: t('message.forward.mesh') },
    acoustic: getAcousticOption(t, entry),
    qr: { isAvailable: true, detail: t('message.forward.qr') },
  };

  function forwardMessage(channel: Channel): void {
    onClose();
    if (sender.forwardMessage(channel, entry).isStarted) router.push(getForwardingRoute(channel, entry.id));
  }

  return (
    <Sheet
      title={t('message.forward.title')}
      body={t('message.forward.body')}
      onClose={onClose}
      actions={<Button label={t('common.cancel')} onPress={onClose} />}
    >
      <Column>
        {CHANNELS.map((channel) => {
          const { isAvailable, detail } = options[channel];
          return (
            <ListRow
              key={channel}
              icon={CHANNEL_ICONS[channel]}
              iconTone={isAvailable ? 'accent' : 'secondary'}
              title={t(`common.channels.${channel}`)}
              titleTone={isAvailable ? 'primary' : 'secondary'}
              detail={detail}
              onPress={isAvailable ? () => forwardMessage(channel) : undefined}
            />
          );
        })}
      </Column>
    </Sheet>
  );
}
