import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import {
  type ContactNumberError,
  formatContactNumber,
  parseContactNumber,
} from '../../../core/emergency/contactNumber';
import type { Translate } from '../../../i18n/Translate';
import { Field } from '../../../ui/Field';
import { FormSheet } from '../../../ui/FormSheet';
import { ListRow } from '../../../ui/ListRow';
import { useTranslation } from '../../../ui/useTranslation';
import { useServices } from '../useServices';

function describeError(t: Translate, error: ContactNumberError): string {
  if (error.reason === 'forbidden-character') return t('common.textError.forbiddenCharacter', error);
  return t(error.reason === 'unknown-country' ? 'sms.contact.unknownCountry' : 'sms.contact.invalidNumber');
}

export function ContactSheet({
  initialInput,
  onClose,
}: {
  initialInput: string;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { localization, settings } = useServices();
  const regionCode = useStore(localization.store, (state) => state.regionCode);
  const [input, setInput] = useState(initialInput);
  const [isSubmitted, setIsSubmitted] = useState(false);
  // A traveller's contact is usually at home, so the region setting applies rather than the current country.
  const parsed = parseContactNumber(input, regionCode);
  const error = parsed.isValid || parsed.error.reason === 'empty' ? null : parsed.error;
  // Every number is invalid while it is being typed.
  const isErrorShown = error !== null && (isSubmitted || error.reason === 'forbidden-character');

  function saveContact(): void {
    setIsSubmitted(true);
    if (error) return;
    settings.updateSettings({ contactNumber: parsed.isValid ? parsed.phoneNumber : null });
    onClose();
  }

  return (
    <FormSheet
      title={t('sms.contact.title')}
      onClose={onClose}
      hasUnsavedInput={input !== initialInput}
      onSubmit={saveContact}
    >
      <Field
        label={t('sms.contact.fieldLabel')}
        inputMode="tel"
        autoFocus
        value={input}
        onChange={setInput}
        onSubmit={saveContact}
        hint={
          parsed.isValid
            ? t('sms.contact.savedAs', { phoneNumber: formatContactNumber(parsed.phoneNumber) })
            : t('sms.contact.hint')
        }
        error={isErrorShown ? describeError(t, error) : undefined}
      />
    </FormSheet>
  );
}

/** The optional recipient of the distress SMS. */
export function ContactRow(): ReactNode {
  const { t } = useTranslation();
  const contactNumber = useStore(useServices().settings.store, (state) => state.contactNumber);
  const [isEditing, setIsEditing] = useState(false);
  const formattedNumber = contactNumber === null ? undefined : formatContactNumber(contactNumber);
  return (
    <>
      <ListRow
        title={t('sms.contact.title')}
        detail={formattedNumber}
        value={formattedNumber === undefined ? t('common.senderTag.optional') : undefined}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <ContactSheet initialInput={formattedNumber ?? ''} onClose={() => setIsEditing(false)} />}
    </>
  );
}
