import { findTemplateId, TEMPLATE_TEXTS } from '../core/message/templates';
import type { Translate } from './Translate';

/** Returns a template in the reader's language, and free text unchanged. */
export function translateMessageText(t: Translate, text: string): string {
  const templateId = findTemplateId(text);
  return templateId ? t(`common.templates.${templateId}`) : text;
}

/** Returns a template's wire text if the user typed that template in any letter case, and otherwise `text`. */
export function convertToWireText(t: Translate, text: string): string {
  const typedText = text.toLowerCase().replace(/[.!。]$/, '');
  const templateText = Object.values(TEMPLATE_TEXTS).find((wireText) =>
    [wireText, translateMessageText(t, wireText)].some((candidate) => candidate.toLowerCase() === typedText),
  );
  return templateText ?? text;
}
