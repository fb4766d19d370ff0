import { router } from 'expo-router';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useTranslation } from '../../ui/useTranslation';
import { AppScreen } from '../shared/frame/AppScreen';
import { goBack } from '../shared/frame/goBack';
import { useServices } from '../shared/useServices';
import { StepScreen } from './StepScreen';

function SummaryScreen(): ReactNode {
  const { t } = useTranslation();
  const missingPermission = useStore(useServices().setup.store, (state) => state.promptedPermission);
  return (
    <AppScreen
      title={t('readiness.setup.title')}
      actions={
        <>
          <Button label={t('readiness.title')} onPress={() => router.replace('/settings/readiness')} />
          <Button variant="primary" label={t('common.done')} onPress={goBack} />
        </>
      }
    >
      <EmptyState
        icon={missingPermission ? ShieldAlert : ShieldCheck}
        title={
          missingPermission ? t(`readiness.nextSteps.${missingPermission}`) : t('readiness.setup.finished')
        }
        body={t('readiness.setup.finishedBody')}
      />
    </AppScreen>
  );
}

/** One skippable step per screen, for the steps that were open when it appeared. */
export function SetupScreen(): ReactNode {
  const [steps] = useState(useServices().setup.getOpenSteps);
  const [stepIndex, setStepIndex] = useState(0);
  const step = steps[stepIndex];
  if (!step) return <SummaryScreen />;
  return (
    <StepScreen
      key={step}
      step={step}
      progresses={steps.map((_step, index) => (index <= stepIndex ? 1 : 0))}
      onNext={() => setStepIndex(stepIndex + 1)}
    />
  );
}
