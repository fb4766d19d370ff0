import type { ComponentProps, ReactNode } from 'react';
import { Button } from './Button';
import { Pair } from './layout';
import { Sheet } from './Sheet';
import { useTranslation } from './useTranslation';

interface Props extends Omit<ComponentProps<typeof Sheet>, 'actions'> {
  /** "Save" by default. */
  submitLabel?: string;
  isSubmitDisabled?: boolean;
  onSubmit: () => void;
}

/** A sheet with an input, and Cancel beside the button that applies it. */
export function FormSheet({ submitLabel, isSubmitDisabled, onSubmit, ...sheetProps }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheetProps}
      actions={
        <Pair isAlwaysSideBySide>
          <Button label={t('common.cancel')} onPress={sheetProps.onClose} />
          <Button
            variant="primary"
            label={submitLabel ?? t('common.save')}
            isDisabled={isSubmitDisabled}
            onPress={onSubmit}
          />
        </Pair>
      }
    />
  );
}
