import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Channel } from '../../../core/message/message';
import type { PhoneTest } from '../../../services/phoneTest/createPhoneTest';
import { CardRow } from '../../../ui/CardRow';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { useTranslation } from '../../../ui/useTranslation';

/** Lists the phones that were detected on `channel`, or shows the channel's instruction while there is none. */
export function Arrivals({ channel, phoneTest }: { channel: Channel; phoneTest: PhoneTest }): ReactNode {
  const { t } = useTranslation();
  const arrivals = useStore(phoneTest.store, (state) => state.arrivals[channel]);
  if (arrivals.length === 0) return <Text>{t(`phoneTest.instructions.${channel}`)}</Text>;

  return (
    <Column gap="sm">
      {arrivals.map(({ phoneName, durationSeconds }) => (
        <CardRow
          key={phoneName}
          isHighlighted
          icon={Check}
          title={phoneName}
          detail={t('phoneTest.arrived', { seconds: durationSeconds })}
        />
      ))}
    </Column>
  );
}
