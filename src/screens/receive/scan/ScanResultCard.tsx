import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { isAlertOnlyFor } from '../../../core/message/isAlertOnlyFor';
import { translateMessageText } from '../../../i18n/translateMessageText';
import type { ScanResult } from '../../../services/qr/createQrScanner';
import { Card } from '../../../ui/Card';
import { CardRow } from '../../../ui/CardRow';
import { ScrollIntoView } from '../../../ui/ScrollIntoView';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { useTranslation } from '../../../ui/useTranslation';
import { useServices } from '../../shared/useServices';

function EntryCard({ entryId, isNew }: { entryId: string; isNew: boolean }): ReactNode {
  const { t } = useTranslation();
  const { alerts, inbox } = useServices();
  const hasAlert = useStore(alerts.store, ({ alert }) => isAlertOnlyFor(alert, entryId));
  const entry = useStore(inbox.store, () => inbox.getEntry(entryId));
  // The alert of a new entry already shows this result.
  if (!entry || (isNew && hasAlert)) return null;
  return (
    <CardRow
      icon={Check}
      title={translateMessageText(t, entry.text)}
      maxTitleLineCount={2}
      detail={t(isNew ? 'qr.scan.saved' : 'qr.scan.alreadyInInbox')}
      onPress={() => router.navigate({ pathname: '/message', params: { id: entryId } })}
    />
  );
}

function ResultContent({ result }: { result: ScanResult }): ReactNode {
  const { t } = useTranslation();
  switch (result.outcome) {
    case 'saved':
    case 'already-in-inbox':
      return <EntryCard entryId={result.entryId} isNew={result.outcome === 'saved'} />;
    case 'own-message':
      return (
        <CardRow
          icon={Info}
          iconTone="secondary"
          title={t('qr.scan.ownMessage')}
          detail={t('qr.scan.ownMessageDetail')}
        />
      );
    case 'plain-text':
      return (
        <Card>
          <Section title={t('qr.scan.plainText')}>
            <Text>{result.text === '' ? t('qr.scan.blankText') : result.text}</Text>
          </Section>
        </Card>
      );
  }
}

export function ScanResultCard({ result }: { result: ScanResult }): ReactNode {
  return (
    <ScrollIntoView>
      <ResultContent result={result} />
    </ScrollIntoView>
  );
}
