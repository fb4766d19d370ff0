import { getMessageKind } from '../../core/message/templates';
import { MAX_TEXT_LENGTH, parseText } from '../../core/message/text';
import type { IncidentChanges } from './IncidentService';

/** The composer reports invalid input to the user. Here it is a programming error: peers would drop the packet. */
export function validateChanges({ text, details }: IncidentChanges): IncidentChanges {
  if (text === undefined) return { details };
  const parsed = parseText(text, MAX_TEXT_LENGTH);
  if (!parsed.isValid) throw new RangeError(`text is invalid: ${JSON.stringify(parsed.error)}`);
  if (getMessageKind(parsed.text) === 'safe')
    throw new RangeError('text must not be "Safe"; call closeIncident');
  return { text: parsed.text, details };
}
