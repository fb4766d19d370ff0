import { type ReactNode, useState } from 'react';
import type { NumberError } from '../../core/signal/numberInput';
import { Field } from '../../ui/Field';
import { FormSheet } from '../../ui/FormSheet';
import { useTranslation } from '../../ui/useTranslation';
import { useFormatter } from '../shared/useFormatter';
import { PRACTICE_DEFINITIONS, type PracticeKind } from './practiceKinds';

interface Props {
  kind: PracticeKind;
  onSubmit: (value: number) => void;
  onClose: () => void;
}

export function ValueSheet({ kind, onSubmit, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const [input, setInput] = useState('');
  const [error, setError] = useState<NumberError>();
  const { range, parseValue } = PRACTICE_DEFINITIONS[kind];
  const limits = {
    min: formatNumber(range.min),
    max: formatNumber(range.max),
    unit: t(`sounds.practice.${kind}.unit`),
  };

  function changeInput(nextInput: string): void {
    setInput(nextInput);
    setError(undefined);
  }

  function submitValue(): void {
    const parsed = parseValue(input);
    if (!parsed.isValid) {
      setError(parsed.error);
      return;
    }
    onSubmit(parsed.value);
    onClose();
  }

  return (
    <FormSheet
      title={t('sounds.practice.typeValue')}
      onClose={onClose}
      hasUnsavedInput={input !== ''}
      submitLabel={t('sounds.practice.set')}
      onSubmit={submitValue}
    >
      <Field
        autoFocus
        inputMode="numeric"
        label={t(`sounds.practice.${kind}.label`)}
        value={input}
        onChange={changeInput}
        onSubmit={submitValue}
        hint={t('sounds.practice.range', limits)}
        error={error && t(`sounds.practice.errors.${error.reason}`, limits)}
      />
    </FormSheet>
  );
}
