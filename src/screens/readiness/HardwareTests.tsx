import { router, useFocusEffect } from 'expo-router';
import Flashlight from 'lucide-react-native/icons/flashlight';
import Mic from 'lucide-react-native/icons/mic';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { type ReactNode, useCallback, useState } from 'react';
import { useStore } from 'zustand';
import { type HardwareTester } from '../../services/readiness/createHardwareTester';
import type { HardwareTestId } from '../../services/readiness/hardwareTests';
import { CardRow } from '../../ui/CardRow';
import { ProgressBar } from '../../ui/ProgressBar';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useTranslation } from '../../ui/useTranslation';
import { useServices } from '../shared/useServices';
import { ActionRow } from './ActionRow';

const TEST_ICONS = { torch: Flashlight, speaker: Volume2, microphone: Mic };

function InputLevel({ tester }: { tester: HardwareTester }): ReactNode {
  return <ProgressBar progress={useStore(tester.store, (state) => state.level)} />;
}

function TestRow({ id, tester }: { id: HardwareTestId; tester: HardwareTester }): ReactNode {
  const { t } = useTranslation();
  const isRunning = useStore(tester.store, (state) => state.runningId === id);
  const result = useStore(tester.store, (state) => state.results[id]);
  const action = isRunning
    ? { label: t('common.stop'), onPress: tester.stopTest }
    : { label: t('readiness.tests.start'), onPress: () => void tester.startTest(id) };

  return (
    <ActionRow
      icon={TEST_ICONS[id]}
      iconTone={isRunning ? 'accent' : 'secondary'}
      title={t(`readiness.tests.titles.${id}`)}
      detail={
        result
          ? t(`readiness.tests.results.${result}`)
          : t(`readiness.tests.${isRunning ? 'running' : 'idle'}.${id}`)
      }
      action={action}
    >
      {isRunning && id === 'microphone' && <InputLevel tester={tester} />}
    </ActionRow>
  );
}

function PhoneTestRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <CardRow
      icon={Smartphone}
      title={t('phoneTest.entryTitle')}
      detail={t('phoneTest.entryDetail')}
      onPress={() => router.navigate('/settings/phone-test')}
    />
  );
}

export function HardwareTests(): ReactNode {
  const { t } = useTranslation();
  const [tester] = useState(useServices().createHardwareTester);

  useFocusEffect(useCallback(() => tester.stopTest, [tester]));

  return (
    <>
      <PhoneTestRow />
      <Section title={t('readiness.tests.title')} gap="xs">
        <Text variant="detail" tone="secondary">
          {t('readiness.tests.body')}
        </Text>
        <TestRow id="torch" tester={tester} />
        <TestRow id="speaker" tester={tester} />
        <TestRow id="microphone" tester={tester} />
      </Section>
    </>
  );
}
