import Hourglass from 'lucide-react-native/icons/hourglass';
import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';
import { isUnlockOutcome } from '../../../services/billing/billingState';
import { Callout } from '../../../ui/Callout';
import { ScrollIntoView } from '../../../ui/ScrollIntoView';
import { useTranslation } from '../../../ui/useTranslation';
import { useServices } from '../useServices';

/** Shows and announces why the latest billing request did not unlock pro. */
export function BillingOutcomeCallout(): ReactNode {
  const { t } = useTranslation();
  const { billing, feedback } = useServices();
  const outcome = useStore(
    billing.store,
    (state) => state.outcome ?? (state.isPaymentPending ? 'pending' : null),
  );
  const text = outcome === null || isUnlockOutcome(outcome) ? null : t(`billing.otherOutcomes.${outcome}`);

  useEffect(() => {
    if (text !== null) feedback.announceText(text);
  }, [feedback, text]);

  if (text === null) return null;
  return (
    <ScrollIntoView key={outcome}>
      <Callout
        text={text}
        isWarning={outcome !== 'cancelled'}
        icon={outcome === 'pending' ? Hourglass : undefined}
        action={
          outcome === 'pending'
            ? { label: t('billing.buyAgain'), onPress: () => void billing.purchasePro() }
            : undefined
        }
      />
    </ScrollIntoView>
  );
}
