import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Flashlight from 'lucide-react-native/icons/flashlight';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Tag from 'lucide-react-native/icons/tag';
import Waypoints from 'lucide-react-native/icons/waypoints';
import { type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { SetupStep } from '../../services/readiness/createSetupService';
import { Button } from '../../ui/Button';
import { Callout } from '../../ui/Callout';
import { EmptyState } from '../../ui/EmptyState';
import { ScrollIntoView } from '../../ui/ScrollIntoView';
import { SegmentedProgress } from '../../ui/SegmentedProgress';
import { useTranslation } from '../../ui/useTranslation';
import { ContactSheet } from '../shared/call/ContactRow';
import { AppScreen } from '../shared/frame/AppScreen';
import { SenderTagSheet } from '../shared/incident/SenderTagRow';
import { useAllowPermission } from '../shared/readiness/useAllowPermission';
import { useServices } from '../shared/useServices';

const STEP_ICONS: Record<SetupStep, LucideIcon> = {
  location: LocateFixed,
  nearby: Waypoints,
  notifications: Bell,
  camera: Flashlight,
  resetExemption: CalendarClock,
  senderTag: Tag,
  contact: MessageSquare,
};

function useStepStatus(step: SetupStep): 'open' | 'refused' | 'complete' {
  const { permissions, settings } = useServices();
  const statuses = useStore(permissions.store);
  const { contactNumber, senderTag } = useStore(settings.store);
  if (step === 'senderTag') return senderTag === '' ? 'open' : 'complete';
  if (step === 'contact') return contactNumber === null ? 'open' : 'complete';
  if (statuses[step] === 'granted') return 'complete';
  return statuses[step] === 'refused' ? 'refused' : 'open';
}

interface Props {
  step: SetupStep;
  progresses: number[];
  /** Called when the step is complete or skipped. */
  onNext: () => void;
}

export function StepScreen({ step, progresses, onNext }: Props): ReactNode {
  const { t } = useTranslation();
  const allowPermission = useAllowPermission();
  const status = useStepStatus(step);
  const [isEditing, setIsEditing] = useState(false);
  const isTypedStep = step === 'senderTag' || step === 'contact';
  const needsSystemSettings = status === 'refused' || step === 'resetExemption';
  const permissionLabel = t(needsSystemSettings ? 'common.openSettings' : 'readiness.setup.continue');

  useEffect(() => {
    if (status === 'complete') onNext();
  }, [onNext, status]);

  return (
    <AppScreen
      title={t('readiness.setup.title')}
      actions={
        <>
          <Button variant="plain" label={t('readiness.setup.skip')} onPress={onNext} />
          <Button
            variant="primary"
            label={isTypedStep ? t('readiness.setup.add') : permissionLabel}
            onPress={() => (isTypedStep ? setIsEditing(true) : allowPermission(step))}
          />
        </>
      }
    >
      <SegmentedProgress progresses={progresses} />
      <EmptyState
        icon={STEP_ICONS[step]}
        title={t(`readiness.setup.steps.${step}.title`)}
        body={t(`readiness.setup.steps.${step}.body`)}
      />
      {status === 'refused' && (
        <ScrollIntoView>
          <Callout isWarning text={t('readiness.setup.refused')} />
        </ScrollIntoView>
      )}
      {isEditing && step === 'senderTag' && <SenderTagSheet onClose={() => setIsEditing(false)} />}
      {isEditing && step === 'contact' && (
        <ContactSheet initialInput="" onClose={() => setIsEditing(false)} />
      )}
    </AppScreen>
  );
}
