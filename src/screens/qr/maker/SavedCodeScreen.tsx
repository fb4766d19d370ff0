import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useMemo, useState } from 'react';
import { createNumberedCodes, isSingleCodeDense, type SavedQrCode } from '../../../core/qr/maker';
import { createQrCode } from '../../../core/qr/qrCode';
import { Button } from '../../../ui/Button';
import { Callout } from '../../../ui/Callout';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Text } from '../../../ui/Text';
import { useTranslation } from '../../../ui/useTranslation';
import { goBack } from '../../shared/frame/goBack';
import { useDisplayLock } from '../../shared/signal/useDisplayLock';
import { CodeScreen } from '../CodeScreen';
import { useDeleteCode } from './useDeleteCode';

type Layout = 'single' | 'parts';

export function SavedCodeScreen({ code }: { code: SavedQrCode }): ReactNode {
  const { t } = useTranslation();
  const deleteCode = useDeleteCode();
  const { text } = code;
  const isDense = isSingleCodeDense(text);
  const [layout, setLayout] = useState<Layout>(isDense ? 'parts' : 'single');
  const codes = useMemo(() => ({ single: [createQrCode(text)], parts: createNumberedCodes(text) }), [text]);

  useDisplayLock('bright');

  function deleteAndClose(): void {
    if (deleteCode(code)) goBack();
  }

  return (
    <CodeScreen codes={codes[layout]} text={text}>
      {codes.parts.length > 1 && (
        <SegmentedControl<Layout>
          label={t('qr.maker.layout')}
          segments={[
            { value: 'single', label: t('qr.maker.singleCode') },
            { value: 'parts', label: t('qr.maker.parts', { count: codes.parts.length }) },
          ]}
          value={layout}
          onChange={setLayout}
        />
      )}
      {isDense && layout === 'single' && <Callout isWarning text={t('qr.maker.dense')} />}
      <Text>{text}</Text>
      <Button variant="plain" icon={Trash} label={t('qr.maker.deleteCode')} onPress={deleteAndClose} />
    </CodeScreen>
  );
}
