import type { Channel } from '../../../core/message/message';
import type { PhoneTest } from '../../../services/phoneTest/createPhoneTest';

export interface TabProps {
  phoneTest: PhoneTest;
  onSelectChannel: (channel: Channel) => void;
}
