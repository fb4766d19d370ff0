import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useState } from 'react';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { useIsCompactHeight } from '../../ui/useIsCompactHeight';
import { useTranslation } from '../../ui/useTranslation';
import { BillingOutcomeCallout } from '../shared/billing/BillingOutcomeCallout';
import { useProGate } from '../shared/billing/useProGate';
import { AppScreen } from '../shared/frame/AppScreen';
import { goBack } from '../shared/frame/goBack';
import { useServices } from '../shared/useServices';
import { FeatureList } from './FeatureList';
import { PurchaseActions } from './PurchaseActions';

/** Returns to the screen that opened it as soon as pro is unlocked. The billing service shows the toast. */
export function ProScreen(): ReactNode {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { isPro } = useProGate();
  const [wasProOnOpen] = useState(isPro);
  const isFocused = useIsFocused();
  const { isTextLarge } = useTheme();
  const sloganVariant = useIsCompactHeight() ? 'title' : 'headline';

  useEffect(() => {
    if (!wasProOnOpen) void billing.loadProduct();
  }, [billing, wasProOnOpen]);

  useEffect(() => {
    if (isPro && !wasProOnOpen && isFocused) goBack();
  }, [isFocused, isPro, wasProOnOpen]);

  return (
    <AppScreen
      title={t('billing.title')}
      hasBackButton={false}
      headerAccessory={<IconButton icon={X} label={t('common.close')} onPress={goBack} />}
      actions={
        wasProOnOpen ? (
          <Button variant="primary" label={t('common.done')} onPress={goBack} />
        ) : (
          <PurchaseActions />
        )
      }
    >
      {/* At a large text size, a pinned outcome would push the buttons off a small screen. */}
      {isTextLarge && !wasProOnOpen && <BillingOutcomeCallout />}
      <Text variant={sloganVariant} isHeading>
        {t('billing.slogan')}
        {'\n'}
        <Text variant={sloganVariant} tone="accent">
          {t(wasProOnOpen ? 'billing.unlocked' : 'billing.sloganEnding')}
        </Text>
      </Text>
      <FeatureList />
      {!wasProOnOpen && (
        <Text variant="detail" tone="secondary">
          {t('billing.terms')}
        </Text>
      )}
    </AppScreen>
  );
}
