import type { InboxEntry, MessageKind } from './message';

const TEMPLATE_IDS = ['sos', 'injured', 'lost', 'safe'] as const;

export type TemplateId = (typeof TEMPLATE_IDS)[number];

/** The wire text of each template. A receiver shows it in the reader's language. */
export const TEMPLATE_TEXTS: Record<TemplateId, string> = {
  sos: 'SOS – need help',
  injured: 'Injured',
  lost: 'Lost',
  safe: 'Safe',
};

export function findTemplateId(text: string): TemplateId | undefined {
  return TEMPLATE_IDS.find((id) => TEMPLATE_TEXTS[id] === text);
}

/** The wire formats have no field for the kind, so decoders derive it from `text`. */
export function getMessageKind(text: string): MessageKind {
  return text === TEMPLATE_TEXTS.safe ? 'safe' : 'distress';
}

/** Returns the text that forwards `entry`. A closed entry keeps its distress text for display only. */
export function getWireText({ kind, text }: Pick<InboxEntry, 'kind' | 'text'>): string {
  return kind === 'safe' ? TEMPLATE_TEXTS.safe : text;
}
