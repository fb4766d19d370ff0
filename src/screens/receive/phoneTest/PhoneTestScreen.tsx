import { useFocusEffect } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { type ComponentType, type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import type { Channel } from '../../../core/message/message';
import { getPhoneName } from '../../../core/phoneTest/testSignal';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Text } from '../../../ui/Text';
import { useTranslation } from '../../../ui/useTranslation';
import { AppScreen } from '../../shared/frame/AppScreen';
import { CHANNEL_ICONS, CHANNELS } from '../../shared/message/channels';
import { useDisplayLock } from '../../shared/signal/useDisplayLock';
import { useServices } from '../../shared/useServices';
import { QrTest, QrTestActions } from './QrTest';
import { RadioTest, RadioTestActions } from './RadioTest';
import { SoundTest, SoundTestActions } from './SoundTest';
import type { TabProps } from './TabProps';

const TABS: Record<Channel, { Content: ComponentType<TabProps>; Actions: ComponentType<TabProps> }> = {
  mesh: { Content: RadioTest, Actions: RadioTestActions },
  acoustic: { Content: SoundTest, Actions: SoundTestActions },
  qr: { Content: QrTest, Actions: QrTestActions },
};

export function PhoneTestScreen(): ReactNode {
  const { t } = useTranslation();
  const [phoneTest] = useState(useServices().createPhoneTest);
  const [channel, setChannel] = useState<Channel>('mesh');
  const arrivals = useStore(phoneTest.store, (state) => state.arrivals);
  const { Content, Actions } = TABS[channel];
  useFocusEffect(phoneTest.startTest);
  useDisplayLock('awake');

  function selectChannel(nextChannel: Channel): void {
    phoneTest.stopSound();
    phoneTest.stopScanning();
    setChannel(nextChannel);
  }

  const tabProps = { phoneTest, onSelectChannel: selectChannel };
  return (
    <AppScreen title={t('phoneTest.title')} ownActivity="listening" actions={<Actions {...tabProps} />}>
      <SegmentedControl
        isTabList
        label={t('phoneTest.title')}
        segments={CHANNELS.map((value) => ({
          value,
          label: t(`common.channels.${value}`),
          icon: arrivals[value].length > 0 ? Check : CHANNEL_ICONS[value],
        }))}
        value={channel}
        onChange={selectChannel}
      />
      <Content {...tabProps} />
      <Text variant="detail" weight="bold" align="center">
        {t('phoneTest.thisPhone', { name: getPhoneName(phoneTest.signal) })}
      </Text>
    </AppScreen>
  );
}
