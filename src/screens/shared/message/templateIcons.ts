import type { LucideIcon } from 'lucide-react-native';
import Bandage from 'lucide-react-native/icons/bandage';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Siren from 'lucide-react-native/icons/siren';
import { findTemplateId, type TemplateId } from '../../../core/message/templates';

export const TEMPLATE_ICONS: Record<TemplateId, LucideIcon> = {
  sos: Siren,
  injured: Bandage,
  lost: MapPinOff,
  safe: CircleCheck,
};

export function getMessageIcon(text: string): LucideIcon {
  const templateId = findTemplateId(text);
  return templateId ? TEMPLATE_ICONS[templateId] : MessageSquareText;
}
