import { type ReactNode, useState } from 'react';
import { countCodePoints, normalizeText } from '../../core/message/text';
import { type LightPreset, MAX_PRESET_NAME_LENGTH } from '../../core/signal/presets';
import { describeTextError } from '../../i18n/describeTextError';
import type { Translate } from '../../i18n/Translate';
import type { PresetError } from '../../services/signals/createPresetService';
import { Field } from '../../ui/Field';
import { FormSheet } from '../../ui/FormSheet';
import { useTranslation } from '../../ui/useTranslation';
import { useServices } from '../shared/useServices';

interface Props {
  settings: Omit<LightPreset, 'id' | 'name'>;
  onClose: () => void;
}

function describePresetError(t: Translate, error: PresetError): string {
  switch (error.reason) {
    case 'duplicate-name':
      return t('light.presets.duplicateName');
    // The sheet covers the toast that reports the failed write.
    case 'write-failed':
      return `${t('common.saveFailed')}\n${t('common.saveFailedDetail')}`;
    case 'empty':
    case 'too-long':
    case 'forbidden-character':
      return describeTextError(t, error);
  }
}

export function SavePresetSheet({ settings, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { presets } = useServices();
  const [name, setName] = useState('');
  const [error, setError] = useState<PresetError>();

  function changeName(nextName: string): void {
    setName(nextName);
    setError(undefined);
  }

  function savePreset(): void {
    const result = presets.saveLightPreset({ ...settings, name });
    if (result.isSaved) onClose();
    else setError(result.error);
  }

  return (
    <FormSheet
      title={t('light.presets.sheetTitle')}
      onClose={onClose}
      hasUnsavedInput={name !== ''}
      onSubmit={savePreset}
    >
      <Field
        label={t('light.presets.name')}
        value={name}
        onChange={changeName}
        onSubmit={savePreset}
        autoFocus
        counter={`${countCodePoints(normalizeText(name))}/${MAX_PRESET_NAME_LENGTH}`}
        error={error && describePresetError(t, error)}
      />
    </FormSheet>
  );
}
