import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import QrCode from 'lucide-react-native/icons/qr-code';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import {
  countMakerTextLength,
  MAX_MAKER_TEXT_LENGTH,
  parseMakerText,
  type SavedQrCode,
} from '../../../core/qr/maker';
import { describeTextError } from '../../../i18n/describeTextError';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Field } from '../../../ui/Field';
import { ScrollCue } from '../../../ui/ScrollCue';
import { Section } from '../../../ui/Section';
import { sizes, spacing } from '../../../ui/tokens';
import { useListScrollCue } from '../../../ui/useListScrollCue';
import { useTranslation } from '../../../ui/useTranslation';
import { AppScreen } from '../../shared/frame/AppScreen';
import { useServices } from '../../shared/useServices';
import { DiscardGuard } from './DiscardGuard';
import { SavedCodeRow } from './SavedCodeRow';
import { showSavedCode } from './showSavedCode';

const getCodeId = ({ id }: SavedQrCode): string => id;
const renderCode = ({ item }: ListRenderItemInfo<SavedQrCode>): ReactElement => <SavedCodeRow code={item} />;

export function CodeEditor({ codes }: { codes: readonly SavedQrCode[] }): ReactNode {
  const { t } = useTranslation();
  const { savedQrCodes } = useServices();
  const [input, setInput] = useState('');
  const [isSaveRefused, setIsSaveRefused] = useState(false);
  const { isCueVisible, updateMetrics } = useListScrollCue(codes.length);
  const parsed = parseMakerText(input);
  const isBlank = !parsed.isValid && parsed.error.reason === 'empty';
  const isErrorShown = !parsed.isValid && (!isBlank || isSaveRefused);

  function changeInput(nextInput: string): void {
    setInput(nextInput);
    setIsSaveRefused(false);
  }

  function saveCode(): void {
    const result = savedQrCodes.saveCode(input);
    setIsSaveRefused(result.outcome === 'invalid');
    if (result.outcome !== 'saved') return;
    setInput('');
    Keyboard.dismiss();
    showSavedCode(result.code.id);
  }

  const header = (
    <View style={styles.header}>
      <Field
        multiline
        label={t('qr.maker.fieldLabel')}
        hint={t('qr.maker.hint')}
        value={input}
        onChange={changeInput}
        counter={`${countMakerTextLength(input)}/${MAX_MAKER_TEXT_LENGTH}`}
        error={isErrorShown ? describeTextError(t, parsed.error) : undefined}
      />
      {codes.length === 0 ? (
        <EmptyState icon={QrCode} title={t('qr.maker.emptyTitle')} body={t('qr.maker.emptyBody')} />
      ) : (
        <Section title={t('qr.maker.savedCodes')} />
      )}
    </View>
  );

  return (
    <AppScreen
      title={t('qr.maker.title')}
      hasOwnScroll
      actions={<Button variant="primary" icon={QrCode} label={t('qr.maker.save')} onPress={saveCode} />}
    >
      <FlashList
        data={codes}
        renderItem={renderCode}
        keyExtractor={getCodeId}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        indicatorStyle="white"
        onScroll={({ nativeEvent }) => updateMetrics({ offsetY: nativeEvent.contentOffset.y })}
        onLayout={({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height })}
        onContentSizeChange={(_width, contentHeight) => updateMetrics({ contentHeight })}
      />
      {isCueVisible && <ScrollCue />}
      <DiscardGuard hasUnsavedText={!isBlank} />
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xl, paddingHorizontal: sizes.screenMargin, paddingTop: spacing.xs },
});
