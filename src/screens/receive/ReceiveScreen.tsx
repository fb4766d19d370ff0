import { useLocalSearchParams } from 'expo-router';
import { type ComponentType, type ReactNode, useState } from 'react';
import type { Channel } from '../../core/message/message';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useTranslation } from '../../ui/useTranslation';
import { AppScreen } from '../shared/frame/AppScreen';
import { CHANNELS } from '../shared/message/channels';
import { AcousticActions, AcousticTab } from './AcousticTab';
import { MeshActions, MeshTab } from './MeshTab';
import { ScanActions, ScanTab } from './scan/ScanTab';

const TABS: Record<Channel, { Content: ComponentType; Actions: ComponentType }> = {
  mesh: { Content: MeshTab, Actions: MeshActions },
  acoustic: { Content: AcousticTab, Actions: AcousticActions },
  qr: { Content: ScanTab, Actions: ScanActions },
};

export function ReceiveScreen(): ReactNode {
  const { t } = useTranslation();
  const { tab } = useLocalSearchParams();
  const [channel, setChannel] = useState(CHANNELS.find((value) => value === tab) ?? 'mesh');
  const { Content, Actions } = TABS[channel];

  return (
    <AppScreen title={t('receive.title')} ownActivity="listening" actions={<Actions />}>
      <SegmentedControl
        isTabList
        label={t('receive.title')}
        segments={CHANNELS.map((value) => ({ value, label: t(`receive.tabs.${value}`) }))}
        value={channel}
        onChange={setChannel}
      />
      <Content />
    </AppScreen>
  );
}
