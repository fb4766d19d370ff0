import { router } from 'expo-router';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import packageJson from '../../../package.json';
import { CardRow } from '../../ui/CardRow';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useTranslation } from '../../ui/useTranslation';
import { ContactRow } from '../shared/call/ContactRow';
import { useEmergencyNumbers } from '../shared/call/useEmergencyNumbers';
import { AppScreen } from '../shared/frame/AppScreen';
import { SenderTagRow } from '../shared/incident/SenderTagRow';
import { useReadinessChecks } from '../shared/readiness/useReadinessChecks';
import { MeshSwitch } from './MeshSwitch';
import { ProSection } from './ProSection';

function ReadinessCard(): ReactNode {
  const { t } = useTranslation();
  const checks = useReadinessChecks();
  const openChecks = checks.filter(({ isReady }) => !isReady);
  const [nextCheck] = openChecks;
  return (
    <CardRow
      icon={nextCheck ? ShieldAlert : ShieldCheck}
      title={t('readiness.summary', { readyCount: checks.length - openChecks.length, total: checks.length })}
      detail={nextCheck ? t(`readiness.nextSteps.${nextCheck.id}`) : t('readiness.allReady')}
      onPress={() => router.navigate('/settings/readiness')}
    />
  );
}

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { primaryNumber } = useEmergencyNumbers();
  return (
    <AppScreen title={t('settings.title')}>
      <Column gap="xl">
        <ReadinessCard />
        <Section title={t('settings.sections.rescue')} gap="none">
          <ListRow
            title={t('settings.emergencyNumber.title')}
            value={primaryNumber.phoneNumber}
            onPress={() => router.navigate('/settings/emergency-number')}
          />
          <ContactRow />
          <SenderTagRow />
          <MeshSwitch />
        </Section>
        <ProSection />
        <Section title={t('settings.sections.safety')} gap="none">
          <ListRow title={t('settings.safetyNotice')} onPress={() => router.navigate('/settings/safety')} />
          <ListRow title={t('settings.privacy.title')} onPress={() => router.navigate('/settings/privacy')} />
          <ListRow
            title={t('settings.licences.title')}
            onPress={() => router.navigate('/settings/licences')}
          />
          <ListRow
            title={t('settings.erase.title')}
            titleTone="accent"
            onPress={() => router.navigate('/settings/delete-data')}
          />
        </Section>
        <Text variant="caption" tone="secondary" align="center">
          {t('settings.version', { version: packageJson.version })}
        </Text>
      </Column>
    </AppScreen>
  );
}
