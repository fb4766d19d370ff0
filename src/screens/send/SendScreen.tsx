import { useFocusEffect } from 'expo-router';
import Send from 'lucide-react-native/icons/send';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import type { Channel } from '../../core/message/message';
import { getMessageKind } from '../../core/message/templates';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { Section } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useIsCompactHeight } from '../../ui/useIsCompactHeight';
import { useTranslation } from '../../ui/useTranslation';
import { AppScreen } from '../shared/frame/AppScreen';
import { navigateAfterOutput } from '../shared/frame/navigateAfterOutput';
import { SenderTagRow } from '../shared/incident/SenderTagRow';
import { LocationSwitchRow } from '../shared/location/LocationSwitchRow';
import { LocationWarning } from '../shared/location/LocationWarning';
import { CHANNEL_ICONS, CHANNELS, getSendingRoute } from '../shared/message/channels';
import { useServices } from '../shared/useServices';
import { ChannelNotes } from './ChannelNotes';
import { DetailsRow } from './DetailsRow';
import { MessageChoices } from './MessageChoices';
import { useComposer } from './useComposer';

export function SendScreen(): ReactNode {
  const { t } = useTranslation();
  const { clock, location, sender } = useServices();
  const [channel, setChannel] = useState<Channel>('mesh');
  const isCompactHeight = useIsCompactHeight();
  const composer = useComposer(channel);

  useFocusEffect(location.startTracking);

  function sendMessage(): void {
    if (composer.text === null) {
      composer.revealError();
      return;
    }
    Keyboard.dismiss();
    sender.sendMessage(channel, composer.text);
    navigateAfterOutput(clock, getSendingRoute(channel, getMessageKind(composer.text)));
  }

  const channelSection = (
    <Section title={t('send.sendBy')}>
      <SegmentedControl
        label={t('send.sendBy')}
        segments={CHANNELS.map((value) => ({
          value,
          label: t(`common.channels.${value}`),
          icon: CHANNEL_ICONS[value],
        }))}
        value={channel}
        onChange={setChannel}
      />
      <ChannelNotes channel={channel} />
    </Section>
  );

  return (
    <AppScreen
      title={t('send.title')}
      actions={
        <Button
          variant="primary"
          icon={channel === 'mesh' ? Send : CHANNEL_ICONS[channel]}
          label={t(`send.actions.${channel}`)}
          isDisabled={composer.error !== undefined}
          onPress={sendMessage}
        />
      }
    >
      <MessageChoices composer={composer} />
      {/* On a short screen, the rows below would push the channel choice out of view. */}
      {isCompactHeight && channelSection}
      <Column>
        {composer.templateId !== 'safe' && <DetailsRow />}
        <SenderTagRow hasIcon />
        {composer.templateId !== 'safe' && <LocationSwitchRow />}
      </Column>
      {composer.templateId !== 'safe' && <LocationWarning />}
      {!isCompactHeight && channelSection}
    </AppScreen>
  );
}
