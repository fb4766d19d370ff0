import { findTemplateId } from '../core/message/templates';
import type { Translate } from './Translate';

/** Returns a template in the reader's language, and free text unchanged. */
export function translateMessageText(t: Translate, text: string): string {
  const templateId = findTemplateId(text);
  return templateId ? t(`common.templates.${templateId}`) : text;
}
