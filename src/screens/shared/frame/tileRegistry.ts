import type { LucideIcon } from 'lucide-react-native';
import Antenna from 'lucide-react-native/icons/antenna';
import CaseUpper from 'lucide-react-native/icons/case-upper';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flashlight from 'lucide-react-native/icons/flashlight';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Inbox from 'lucide-react-native/icons/inbox';
import QrCode from 'lucide-react-native/icons/qr-code';
import Send from 'lucide-react-native/icons/send';
import Settings from 'lucide-react-native/icons/settings';
import Sun from 'lucide-react-native/icons/sun';
import Volume2 from 'lucide-react-native/icons/volume-2';
import Zap from 'lucide-react-native/icons/zap';
import { MORSE_SOS_PATTERN } from '../../../core/signal/distressPatterns';
import type { Pattern } from '../../../core/signal/pattern';
import type { TileId } from '../../../core/tileLayout';

export interface TileDefinition {
  icon: LucideIcon;
  route: string;
  /** Drawn instead of the tile's detail text. */
  preview?: { pattern: Pattern; periodCount: number };
}

const EQUAL_ON_AND_OFF: Pattern = [1, 1];

/** A tile's title and detail are `home.tiles.<id>`. */
export const TILE_REGISTRY: Record<TileId, TileDefinition> = {
  strobe: { icon: Zap, route: '/light?mode=strobe', preview: { pattern: EQUAL_ON_AND_OFF, periodCount: 10 } },
  morse: {
    icon: Ellipsis,
    route: '/light?mode=morse',
    preview: { pattern: MORSE_SOS_PATTERN, periodCount: 1 },
  },
  steady: { icon: Sun, route: '/light?mode=steady', preview: { pattern: EQUAL_ON_AND_OFF, periodCount: 3 } },
  torch: { icon: Flashlight, route: '/light?mode=torch' },
  marquee: { icon: CaseUpper, route: '/marquee' },
  sounds: { icon: Volume2, route: '/sounds' },
  send: { icon: Send, route: '/send' },
  receive: { icon: Antenna, route: '/receive' },
  qr: { icon: QrCode, route: '/qr' },
  inbox: { icon: Inbox, route: '/inbox' },
  cpr: { icon: HeartPulse, route: '/cpr' },
  settings: { icon: Settings, route: '/settings' },
};
