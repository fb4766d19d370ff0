import Languages from 'lucide-react-native/icons/languages';
import { type ReactNode, useMemo } from 'react';
import { useStore } from 'zustand';
import type { IncidentDetails } from '../../core/message/details';
import { findTemplateId, TEMPLATE_TEXTS } from '../../core/message/templates';
import { createI18n } from '../../i18n/createI18n';
import { describeDetails } from '../../i18n/describeDetails';
import { joinDetails } from '../../i18n/joinDetails';
import { isRightToLeft, type Language } from '../../i18n/locales';
import { getCountryLanguage } from '../../i18n/selectLanguage';
import { translateMessageText } from '../../i18n/translateMessageText';
import { Card } from '../../ui/Card';
import { Direction } from '../../ui/Direction';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useIsCompactLayout } from '../../ui/useIsCompactLayout';
import { useServices } from '../shared/useServices';

/** Returns the language of the current country, or null if it is unknown or the user's own. */
export function useLocalLanguage(): Language | null {
  const { country, localization } = useServices();
  const countryCode = useStore(country.store, (state) => state.countryCode);
  const userLanguage = useStore(localization.store, (state) => state.language);
  const language = countryCode === null ? null : getCountryLanguage(countryCode);
  return language === userLanguage ? null : language;
}

interface Props {
  language: Language;
  /** The wire text. Free text cannot be translated, so the SOS template stands for it. */
  text: string;
  details: IncidentDetails;
}

/** The message in `language`, for a local helper to read. */
export function LocalMessage({ language, text, details }: Props): ReactNode {
  const { t } = useMemo(() => createI18n(language), [language]);
  const isCompact = useIsCompactLayout();
  const templateText = findTemplateId(text) ? text : TEMPLATE_TEXTS.sos;
  const detailText = joinDetails(...describeDetails(t, details));
  return (
    <Direction direction={isRightToLeft(language) ? 'rtl' : 'ltr'}>
      <Card isHighlighted>
        <Column gap="xs">
          <Row gap="sm" justify="center">
            <Icon icon={Languages} tone="accent" />
            <Text variant={isCompact ? 'title' : 'headline'} align="center">
              {translateMessageText(t, templateText)}
            </Text>
          </Row>
          {detailText !== '' && <Text align="center">{detailText}</Text>}
        </Column>
      </Card>
    </Direction>
  );
}
