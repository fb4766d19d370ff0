import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { TemplateId } from '../../core/message/templates';
import { Badge } from '../../ui/Badge';
import { CardRow } from '../../ui/CardRow';
import { ChoiceCard } from '../../ui/ChoiceCard';
import { Field } from '../../ui/Field';
import { Column, Pair } from '../../ui/layout';
import { Section } from '../../ui/Section';
import { useTranslation } from '../../ui/useTranslation';
import { useProGate } from '../shared/billing/useProGate';
import { TEMPLATE_ICONS } from '../shared/message/templateIcons';
import type { Composer } from './useComposer';

function FreeTextInput({ composer }: { composer: Composer }): ReactNode {
  const { t } = useTranslation();
  const { isProHidden, proBadge, requirePro } = useProGate();
  if (isProHidden) return null;

  if (proBadge !== undefined) {
    return (
      <CardRow
        icon={PenLine}
        iconTone="secondary"
        title={t('send.writeYourOwn')}
        titleTone="secondary"
        trailing={<Badge text={proBadge} />}
        onPress={() => requirePro(composer.selectFreeText)}
      />
    );
  }

  const isSelected = composer.templateId === null;
  return (
    <Field
      label={t('send.freeTextLabel')}
      placeholder={t('send.writeYourOwn')}
      value={composer.freeText}
      onChange={composer.setFreeText}
      onFocus={composer.selectFreeText}
      multiline
      isCompact={!isSelected}
      counter={isSelected ? composer.counter : undefined}
      error={composer.error}
    />
  );
}

export function MessageChoices({ composer }: { composer: Composer }): ReactNode {
  const { t } = useTranslation();

  function renderTemplate(id: TemplateId): ReactNode {
    return (
      <ChoiceCard
        icon={TEMPLATE_ICONS[id]}
        label={t(`common.templates.${id}`)}
        isSelected={composer.templateId === id}
        onSelect={() => composer.selectTemplate(id)}
      />
    );
  }

  return (
    <>
      <Section title={t('send.message')}>
        <View role="radiogroup" aria-label={t('send.message')}>
          <Column gap="sm">
            <Pair>
              {renderTemplate('sos')}
              {renderTemplate('injured')}
            </Pair>
            <Pair>
              {renderTemplate('lost')}
              {renderTemplate('safe')}
            </Pair>
          </Column>
        </View>
      </Section>
      <FreeTextInput composer={composer} />
    </>
  );
}
