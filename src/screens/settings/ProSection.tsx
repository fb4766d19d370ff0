import { router, useFocusEffect } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useCallback, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '../../ui/Icon';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { colors } from '../../ui/tokens';
import { useTranslation } from '../../ui/useTranslation';
import { BillingOutcomeCallout } from '../shared/billing/BillingOutcomeCallout';
import { useProGate } from '../shared/billing/useProGate';
import { useServices } from '../shared/useServices';
import { AccentColorRow } from './AccentColorRow';

function RestoreRow(): ReactNode {
  const { t } = useTranslation();
  const { billing } = useServices();
  const isBusy = useStore(
    billing.store,
    ({ activity }) => activity === 'restoring' || activity === 'purchasing',
  );
  // The outcome of a request from the upgrade screen does not belong below this row.
  const [isOutcomeShown, setIsOutcomeShown] = useState(false);

  useFocusEffect(useCallback(() => () => setIsOutcomeShown(false), []));

  function restorePurchases(): void {
    void billing.restorePurchases();
    setIsOutcomeShown(true);
  }

  return (
    <Column gap="md">
      <ListRow
        title={t('billing.restore')}
        detail={isBusy ? t('billing.waiting') : undefined}
        trailing={isBusy ? <ActivityIndicator aria-hidden color={colors.text} /> : undefined}
        onPress={isBusy ? undefined : restorePurchases}
      />
      {isOutcomeShown && <BillingOutcomeCallout />}
    </Column>
  );
}

export function ProSection(): ReactNode {
  const { t } = useTranslation();
  const { isPro, proBadge, requirePro } = useProGate();
  const isPaymentPending = useStore(useServices().billing.store, (state) => state.isPaymentPending);
  return (
    <Section title={t('settings.sections.pro')} gap="none">
      {isPro ? (
        <ListRow title={t('billing.unlocked')} trailing={<Icon icon={Check} tone="accent" />} />
      ) : (
        <ListRow
          title={t(isPaymentPending ? 'billing.pending' : 'billing.buy')}
          onPress={() => router.navigate('/pro')}
        />
      )}
      <RestoreRow />
      <AccentColorRow />
      <ListRow
        title={t('settings.layout.title')}
        badge={proBadge}
        onPress={() => requirePro(() => router.navigate('/settings/layout'))}
      />
    </Section>
  );
}
