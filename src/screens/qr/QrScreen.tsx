import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import { type ReactNode, useCallback } from 'react';
import { useStore } from 'zustand';
import { describeDetails } from '../../i18n/describeDetails';
import { joinDetails } from '../../i18n/joinDetails';
import { translateMessageText } from '../../i18n/translateMessageText';
import { canShowIncident } from '../../services/sending/createQrCarousel';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Text } from '../../ui/Text';
import { useTranslation } from '../../ui/useTranslation';
import { useProGate } from '../shared/billing/useProGate';
import { AppScreen } from '../shared/frame/AppScreen';
import { goBack } from '../shared/frame/goBack';
import { MessageHeading } from '../shared/message/MessageHeading';
import { useServices } from '../shared/useServices';
import { CodeScreen } from './CodeScreen';
import { LocalMessage, useLocalLanguage } from './LocalMessage';
import { LocationStatus } from './LocationStatus';

/** The part indicator and two lines of coordinates. */
const COORDINATES_HEIGHT = 112;
const LOCAL_MESSAGE_HEIGHT = 64;

function MakerButton(): ReactNode {
  const { t } = useTranslation();
  const { isProHidden, proBadge, requirePro } = useProGate();
  if (isProHidden) return null;
  return (
    <Button
      label={t('qr.makeCode')}
      badge={proBadge}
      onPress={() => requirePro(() => router.navigate('/qr-maker'))}
    />
  );
}

function NoIncidentScreen(): ReactNode {
  const { t } = useTranslation();
  const { incident } = useServices();

  function showSosCode(): void {
    incident.openIncident();
    router.setParams({ kind: 'distress' });
  }

  return (
    <AppScreen
      title={t('qr.title')}
      actions={
        <>
          <MakerButton />
          <Button variant="primary" icon={QrCodeIcon} label={t('qr.showSosCode')} onPress={showSosCode} />
        </>
      }
    >
      <EmptyState icon={QrCodeIcon} title={t('qr.idleTitle')} body={t('qr.idleBody')} />
    </AppScreen>
  );
}

function NoEntryScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <AppScreen title={t('qr.title')} actions={<Button label={t('common.done')} onPress={goBack} />}>
      <EmptyState icon={QrCodeIcon} title={t('qr.idleTitle')} body={t('qr.deletedBody')} />
    </AppScreen>
  );
}

/** Shows the inbox entry of the `id` parameter, else the user's revision of `kind`, by default the open incident. */
export function QrScreen(): ReactNode {
  const { t } = useTranslation();
  const { inbox, incident, qrCarousel } = useServices();
  const params = useLocalSearchParams<{ id?: string; kind?: string }>();
  const { id } = params;
  const kind = params.kind === 'safe' ? 'safe' : 'distress';
  const hasIncident = useStore(incident.store, (state) => canShowIncident(state, kind));
  const hasEntry = useStore(inbox.store, () => id !== undefined && inbox.getEntry(id) !== undefined);
  const hasMessage = id === undefined ? hasIncident : hasEntry;
  const { message, codes } = useStore(qrCarousel.store);
  const localLanguage = useLocalLanguage();

  useFocusEffect(
    useCallback(() => {
      if (!hasMessage) return undefined;
      return id === undefined ? qrCarousel.showIncident(kind) : qrCarousel.showEntry(id);
    }, [hasMessage, id, kind, qrCarousel]),
  );

  if (!hasMessage) return id === undefined ? <NoIncidentScreen /> : <NoEntryScreen />;
  // The focus effect sets `message`.
  if (!message) return null;

  const text = translateMessageText(t, message.text);
  const reservedHeight =
    (message.location ? COORDINATES_HEIGHT : 0) + (localLanguage ? LOCAL_MESSAGE_HEIGHT : 0);
  return (
    <CodeScreen codes={codes} text={text} reservedHeight={reservedHeight}>
      {localLanguage && (
        <LocalMessage language={localLanguage} text={message.text} details={message.details} />
      )}
      <LocationStatus message={message} />
      <MessageHeading
        align="center"
        maxLineCount={2}
        text={text}
        detail={joinDetails(
          message.isForwarded && t('qr.forwarded'),
          message.senderTag ?? t('common.senderTag.none'),
          ...describeDetails(t, message.details),
        )}
      />
      <Text variant="detail" align="center">
        {t('qr.instructionForParts')}
      </Text>
      <MakerButton />
    </CodeScreen>
  );
}
