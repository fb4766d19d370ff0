import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../ui/Button';
import { useTheme } from '../../ui/theme';
import { useIsCompactLayout } from '../../ui/useIsCompactLayout';
import { useTranslation } from '../../ui/useTranslation';
import { BillingOutcomeCallout } from '../shared/billing/BillingOutcomeCallout';
import { useServices } from '../shared/useServices';

/** Renders no purchase button until the billing service has returned the price. */
function BuyButton(): ReactNode {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { activity, displayPrice, isPaymentPending } = useStore(billing.store);
  const isBusy = activity === 'loading' || activity === 'purchasing';
  const idleLabel =
    displayPrice === null ? t('common.tryAgain') : t('billing.buyForPrice', { price: displayPrice });

  if (isPaymentPending && activity !== 'purchasing') {
    return <Button label={t('billing.pending')} isDisabled onPress={() => undefined} />;
  }
  return (
    <Button
      variant={isBusy ? 'secondary' : 'primary'}
      label={isBusy ? t('billing.waiting') : idleLabel}
      isBusy={isBusy}
      isDisabled={activity === 'restoring'}
      onPress={() => void (displayPrice === null ? billing.loadProduct() : billing.purchasePro())}
    />
  );
}

export function PurchaseActions(): ReactNode {
  const { t } = useTranslation();
  const { billing } = useServices();
  const activity = useStore(billing.store, (state) => state.activity);
  const { isTextLarge } = useTheme();
  const isCompact = useIsCompactLayout();

  return (
    <>
      {!isTextLarge && <BillingOutcomeCallout />}
      <BuyButton />
      <Button
        variant={isCompact ? 'plain' : 'secondary'}
        label={t('billing.restore')}
        isBusy={activity === 'restoring'}
        isDisabled={activity === 'purchasing'}
        onPress={() => void billing.restorePurchases()}
      />
    </>
  );
}
