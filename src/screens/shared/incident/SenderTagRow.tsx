import Tag from 'lucide-react-native/icons/tag';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import {
  countCodePoints,
  MAX_SENDER_TAG_LENGTH,
  normalizeText,
  parseSenderTag,
} from '../../../core/message/text';
import { describeTextError } from '../../../i18n/describeTextError';
import { Field } from '../../../ui/Field';
import { FormSheet } from '../../../ui/FormSheet';
import { ListRow } from '../../../ui/ListRow';
import { useTranslation } from '../../../ui/useTranslation';
import { useServices } from '../useServices';

export function SenderTagSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { settings } = useServices();
  const [input, setInput] = useState(settings.store.getState().senderTag);
  const parsed = parseSenderTag(input);

  function saveTag(): void {
    if (!parsed.isValid) return;
    settings.updateSettings({ senderTag: parsed.text });
    onClose();
  }

  return (
    <FormSheet
      title={t('common.senderTag.title')}
      onClose={onClose}
      hasUnsavedInput={input !== settings.store.getState().senderTag}
      isSubmitDisabled={!parsed.isValid}
      onSubmit={saveTag}
    >
      <Field
        label={t('common.senderTag.fieldLabel')}
        value={input}
        onChange={setInput}
        onSubmit={saveTag}
        autoFocus
        autoCapitalize="words"
        counter={`${countCodePoints(parsed.isValid ? parsed.text : normalizeText(input))}/${MAX_SENDER_TAG_LENGTH}`}
        hint={t('common.senderTag.hint')}
        error={parsed.isValid ? undefined : describeTextError(t, parsed.error)}
      />
    </FormSheet>
  );
}

export function SenderTagRow({ hasIcon = false }: { hasIcon?: boolean }): ReactNode {
  const { t } = useTranslation();
  const senderTag = useStore(useServices().settings.store, (state) => state.senderTag);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        icon={hasIcon ? Tag : undefined}
        title={t('common.senderTag.title')}
        value={senderTag === '' ? t('common.senderTag.optional') : senderTag}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <SenderTagSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}
