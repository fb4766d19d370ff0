import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { joinDetails } from '../../i18n/joinDetails';
import { translateMessageText } from '../../i18n/translateMessageText';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { useIsCompactLayout } from '../../ui/useIsCompactLayout';
import { AppScreen } from '../shared/AppScreen';
import { MessageHeading } from '../shared/MessageHeading';
import { useProGate } from '../shared/useProGate';
import { useServices } from '../shared/useServices';
import { CodeScreen } from './CodeScreen';
import { LocationStatus } from './LocationStatus';
import { useCarouselSession } from './useCarouselSession';

function MakerButton(): ReactNode {
  const { t } = useTranslation();
  const { proBadge, requirePro } = useProGate();
  return (
    <Button
      label={t('qr.makeCode')}
      badge={proBadge}
      onPress={() => requirePro(() => router.navigate('/qr-maker'))}
    />
  );
}

export function QrScreen(): ReactNode {
  const { t } = useTranslation();
  const isMakerPinned = !useIsCompactLayout();
  const { selection, codes } = useStore(useServices().qrCarousel.store);
  useCarouselSession();
  if (!selection) return <AppScreen title={t('qr.title')}>{null}</AppScreen>;

  const { message, isForwarded } = selection;
  const text = translateMessageText(t, message.text);
  return (
    <CodeScreen codes={codes} text={text} actions={isMakerPinned && <MakerButton />}>
      <MessageHeading
        align="center"
        maxLineCount={2}
        text={text}
        detail={joinDetails(
          isForwarded && t('qr.forwarded'),
          message.senderTag ?? t('common.senderTag.none'),
        )}
      />
      <LocationStatus selection={selection} />
      <Text variant="detail" align="center">
        {t(codes.length > 1 ? 'qr.instructionForParts' : 'qr.instruction')}
      </Text>
      {!isMakerPinned && <MakerButton />}
    </CodeScreen>
  );
}
