import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useEffect } from 'react';
import { Keyboard } from 'react-native';
import { countCodePoints, normalizeText } from '../../core/message/text';
import { MARQUEE_SPEEDS, MAX_MARQUEE_TEXT_LENGTH } from '../../core/signal/marquee';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Section } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { useTranslation } from '../../ui/useTranslation';
import { useProGate } from '../shared/billing/useProGate';
import { AppScreen } from '../shared/frame/AppScreen';
import { useServices } from '../shared/useServices';
import { MarqueePresets } from './MarqueePresets';
import { MarqueePreview } from './MarqueePreview';
import { type MarqueeMessage, useMarqueeSetup } from './useMarqueeSetup';

export function MarqueeScreen(): ReactNode {
  const { t } = useTranslation();
  const { marquee } = useServices();
  const { isPro } = useProGate();
  const setup = useMarqueeSetup();
  const { message, input, speed, parsedText } = setup;
  const messages: MarqueeMessage[] = isPro ? ['sos', 'help', 'custom'] : ['sos', 'help'];

  // A signal screen that throws in its first render has no cleanup of its own, but unmounts this screen.
  useEffect(() => marquee.stopMarquee, [marquee]);

  function startMarquee(): void {
    const text = setup.submitText();
    if (text === null) return;
    Keyboard.dismiss();
    marquee.startMarquee({ text, speed });
    router.navigate('/marquee-signal');
  }

  return (
    <AppScreen
      title={t('marquee.title')}
      actions={<Button variant="primary" icon={Play} label={t('common.start')} onPress={startMarquee} />}
    >
      <SegmentedControl
        label={t('marquee.messageLabel')}
        segments={messages.map((value) => ({ value, label: t(`marquee.messages.${value}`) }))}
        value={message}
        onChange={setup.setMessage}
      />
      {message === 'custom' && (
        <Field
          label={t('marquee.ownText')}
          value={input}
          onChange={setup.setInput}
          autoCapitalize="characters"
          counter={`${countCodePoints(normalizeText(input))}/${MAX_MARQUEE_TEXT_LENGTH}`}
          error={setup.inputError}
        />
      )}
      <MarqueePreview text={parsedText.isValid ? parsedText.text : null} speed={speed} />
      <Text variant="detail" tone="secondary" align="center">
        {t('marquee.hint')}
      </Text>
      <Section title={t('marquee.speed')}>
        <SegmentedControl
          label={t('marquee.speed')}
          segments={MARQUEE_SPEEDS.map((value) => ({ value, label: String(value) }))}
          value={speed}
          onChange={setup.setSpeed}
        />
      </Section>
      <MarqueePresets {...setup} />
    </AppScreen>
  );
}
