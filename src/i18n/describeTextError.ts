import type { TextError } from '../core/message/text';
import type { Translate } from './Translate';

export function describeTextError(t: Translate, error: TextError): string {
  switch (error.reason) {
    case 'empty':
      return t('common.textError.empty');
    case 'too-long':
      return t('common.textError.tooLong', {
        count: error.length - error.maxLength,
        maxLength: error.maxLength,
      });
    case 'forbidden-character':
      return t('common.textError.forbiddenCharacter', { character: error.character });
  }
}
