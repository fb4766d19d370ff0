import { useState } from 'react';
import { useStore } from 'zustand';
import type { Channel } from '../../core/message/message';
import { getMaxTextLength, parseComposedText } from '../../core/message/parseComposedText';
import { findTemplateId, TEMPLATE_TEXTS, type TemplateId } from '../../core/message/templates';
import { countCodePoints, normalizeText, type ParsedText, type TextError } from '../../core/message/text';
import { describeTextError } from '../../i18n/describeTextError';
import type { Translate } from '../../i18n/Translate';
import { convertToWireText } from '../../i18n/translateMessageText';
import { useTranslation } from '../../ui/useTranslation';
import { useOpenRevision } from '../shared/incident/useOpenRevision';
import { useServices } from '../shared/useServices';

export interface Composer {
  /** Null while free text is selected. */
  templateId: TemplateId | null;
  freeText: string;
  /** The text to send, or null while it is invalid. */
  text: string | null;
  counter: string;
  error: string | undefined;
  selectTemplate: (id: TemplateId) => void;
  selectFreeText: () => void;
  setFreeText: (text: string) => void;
  /** An empty field shows its error only after an attempt to send. */
  revealError: () => void;
}

function describeError(t: Translate, channel: Channel, error: TextError): string {
  if (channel !== 'acoustic' || error.reason === 'empty') return describeTextError(t, error);
  const cause =
    error.reason === 'forbidden-character'
      ? t('send.unsupportedBySound', { character: error.character })
      : describeTextError(t, error);
  return `${cause} ${t('send.useAnotherChannel')}`;
}

function countCharacters(input: string, parsed: ParsedText): number {
  if (parsed.isValid) return countCodePoints(parsed.text);
  return parsed.error.reason === 'too-long' ? parsed.error.length : countCodePoints(normalizeText(input));
}

export function useComposer(channel: Channel): Composer {
  const { t } = useTranslation();
  const { draftStore } = useServices().sender;
  const openText = useOpenRevision()?.text ?? TEMPLATE_TEXTS.sos;
  const openTemplateId = findTemplateId(openText) ?? null;
  const freeText =
    useStore(draftStore, (state) => state.freeText) ?? (openTemplateId === null ? openText : '');
  // Until the user selects a message, the selection follows the open incident.
  const [templateId = openTemplateId, setTemplateId] = useState<TemplateId | null>();
  const [isEmptyErrorShown, setIsEmptyErrorShown] = useState(false);

  const parsed = parseComposedText(channel, freeText);
  const validFreeText = parsed.isValid ? convertToWireText(t, parsed.text) : null;
  const isErrorShown =
    templateId === null && !parsed.isValid && (parsed.error.reason !== 'empty' || isEmptyErrorShown);

  return {
    templateId,
    freeText,
    text: templateId === null ? validFreeText : TEMPLATE_TEXTS[templateId],
    counter: `${countCharacters(freeText, parsed)}/${getMaxTextLength(channel)}`,
    error: isErrorShown ? describeError(t, channel, parsed.error) : undefined,
    selectTemplate: setTemplateId,
    selectFreeText: () => setTemplateId(null),
    setFreeText: (text) => {
      setTemplateId(null);
      draftStore.setState({ freeText: text });
    },
    revealError: () => setIsEmptyErrorShown(true),
  };
}
