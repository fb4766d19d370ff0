import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import QrCode from 'lucide-react-native/icons/qr-code';
import Waypoints from 'lucide-react-native/icons/waypoints';
import type { Channel } from '../../core/message/message';

export const CHANNELS: readonly Channel[] = ['mesh', 'acoustic', 'qr'];

export const CHANNEL_ICONS: Record<Channel, LucideIcon> = {
  mesh: Waypoints,
  acoustic: AudioLines,
  qr: QrCode,
};

/** The screen that shows a message after `sender.sendMessage`. */
export const SENDING_ROUTES: Record<Channel, string> = {
  mesh: '/sending',
  acoustic: '/send-sound',
  qr: '/qr',
};

/** The screen that shows a message after `sender.forwardMessage`. */
export const FORWARDING_ROUTES: Record<Channel, string> = { ...SENDING_ROUTES, mesh: '/forwarding' };
