import type { ReactNode } from 'react';
import type { IncidentDetails } from '../../../core/message/details';
import type { MessageLocation } from '../../../core/message/message';
import { describeDetails } from '../../../i18n/describeDetails';
import { joinDetails } from '../../../i18n/joinDetails';
import { translateMessageText } from '../../../i18n/translateMessageText';
import { CardRow } from '../../../ui/CardRow';
import { useTranslation } from '../../../ui/useTranslation';
import { useSentLocationText } from '../location/useSentLocationText';
import { getMessageIcon } from './templateIcons';

interface Props {
  text: string;
  senderTag: string | null;
  details: IncidentDetails;
  location: MessageLocation | null;
}

/** The content of the revision that is being broadcast. */
export function MessageCard({ text, senderTag, details, location }: Props): ReactNode {
  const { t } = useTranslation();
  const locationText = useSentLocationText(location);
  const lines = [
    joinDetails(senderTag, ...describeDetails(t, details)),
    joinDetails(t(location ? 'send.withPosition' : 'send.withoutPosition'), locationText),
  ];
  return (
    <CardRow
      icon={getMessageIcon(text)}
      title={translateMessageText(t, text)}
      detail={lines.filter(Boolean).join('\n')}
    />
  );
}
