import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import QrCode from 'lucide-react-native/icons/qr-code';
import Waypoints from 'lucide-react-native/icons/waypoints';
import type { Channel, MessageKind } from '../../../core/message/message';

export const CHANNELS: readonly Channel[] = ['mesh', 'acoustic', 'qr'];

export const CHANNEL_ICONS: Record<Channel, LucideIcon> = {
  mesh: Waypoints,
  acoustic: AudioLines,
  qr: QrCode,
};

/** Returns the screen that shows a message after `sender.sendMessage`. */
export function getSendingRoute(channel: Channel, kind: MessageKind): string {
  return { mesh: '/sending', acoustic: '/send-sound', qr: `/qr?kind=${kind}` }[channel];
}

/** Returns the screen that shows an inbox entry after `sender.forwardMessage`. */
export function getForwardingRoute(channel: Channel, entryId: string): string {
  const query = `?id=${encodeURIComponent(entryId)}`;
  return { mesh: `/forwarding${query}`, acoustic: '/send-sound', qr: `/qr${query}` }[channel];
}
