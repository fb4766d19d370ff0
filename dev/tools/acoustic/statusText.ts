import { composeAcousticText, parseAcousticText } from '../../../src/core/acoustic/acousticText';
import type { Status } from '../../../src/core/acoustic/status/statusPayload';
import { EMPTY_DETAILS } from '../../../src/core/message/details';
import { getIdPrefix } from '../../../src/core/message/idPrefix';
import { findTemplateId, TEMPLATE_TEXTS } from '../../../src/core/message/templates';

/** Converts text such as `Injured @46.56037,7.83851`. The id is a hash of it, and the ages are unknown. */
export function parseStatusText(input: string): Status {
  const { text, coordinates } = parseAcousticText(input);
  return {
    idPrefix: getIdPrefix(input),
    templateId: text === 'SOS' ? 'sos' : (findTemplateId(text) ?? null),
    details: EMPTY_DETAILS,
    location: coordinates && { ...coordinates, accuracyMeters: null, ageMs: null },
    incidentAgeMs: null,
  };
}

/** Returns the text that the text frames would carry. The status of a typed text reads as SOS. */
export function formatStatusText({ templateId, location }: Status): string {
  const composed = composeAcousticText(TEMPLATE_TEXTS[templateId ?? 'sos'], location);
  if (!composed.isValid) throw new Error(`the template "${templateId}" is not valid acoustic text`);
  return composed.text;
}
