import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';
import { Button } from '../../../ui/Button';
import { Sheet } from '../../../ui/Sheet';
import { useTranslation } from '../../../ui/useTranslation';

/** Asks before the back button or gesture closes a screen that has unsaved text. */
export function DiscardGuard({ hasUnsavedText }: { hasUnsavedText: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedText, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  const closeSheet = (): void => setBlockedAction(null);
  const discardText = (): void => {
    closeSheet();
    navigation.dispatch(blockedAction);
  };
  return (
    <Sheet
      title={t('qr.maker.discardTitle')}
      body={t('qr.maker.discardBody')}
      onClose={closeSheet}
      actions={
        <>
          <Button label={t('qr.maker.discard')} onPress={discardText} />
          <Button variant="primary" label={t('qr.maker.keepEditing')} onPress={closeSheet} />
        </>
      }
    />
  );
}
