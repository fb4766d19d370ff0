import { type ReactNode, useState } from 'react';
import { parsePhoneNumber, type PhoneNumberError } from '../../core/emergency/phoneNumber';
import type { Translate } from '../../i18n/Translate';
import { Field } from '../../ui/Field';
import { FormSheet } from '../../ui/FormSheet';
import { useTranslation } from '../../ui/useTranslation';

interface Props {
  initialInput: string;
  onSave: (phoneNumber: string) => void;
  onClose: () => void;
}

function describeError(t: Translate, error: PhoneNumberError): string {
  switch (error.reason) {
    case 'empty':
    case 'misplaced-plus':
      return t(`settings.emergencyNumber.errors.${error.reason}`);
    case 'forbidden-character':
      return t('settings.emergencyNumber.errors.forbidden-character', error);
    case 'too-short':
      return t('settings.emergencyNumber.errors.too-short', error);
    case 'too-long':
      return t('settings.emergencyNumber.errors.too-long', error);
  }
}

export function PhoneNumberSheet({ initialInput, onSave, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [input, setInput] = useState(initialInput);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const parsed = parsePhoneNumber(input);

  function getErrorText(): string | undefined {
    if (parsed.isValid) return undefined;
    const { reason } = parsed.error;
    // Every number is too short while it is being typed.
    const isIncomplete = reason === 'empty' || reason === 'too-short';
    return isIncomplete && !isSubmitted ? undefined : describeError(t, parsed.error);
  }

  function submitNumber(): void {
    if (parsed.isValid) onSave(parsed.phoneNumber);
    else setIsSubmitted(true);
  }

  return (
    <FormSheet
      title={t('settings.emergencyNumber.custom')}
      onClose={onClose}
      hasUnsavedInput={input !== initialInput}
      onSubmit={submitNumber}
    >
      <Field
        label={t('settings.emergencyNumber.fieldLabel')}
        inputMode="tel"
        autoFocus
        hint={t('settings.emergencyNumber.hint')}
        error={getErrorText()}
        value={input}
        onChange={setInput}
        onSubmit={submitNumber}
      />
    </FormSheet>
  );
}
