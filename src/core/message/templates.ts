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

export function isSafeText(text: string): boolean {
  return text === TEMPLATE_TEXTS.safe;
}
