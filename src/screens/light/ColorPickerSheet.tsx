import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ColorPicker, { Panel3 } from 'reanimated-color-picker';
import { Button } from '../../ui/Button';
import { Pair, Row } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { ColorDot } from './ColorDot';

interface Props {
  initialColorHex: string;
  onSelect: (colorHex: string) => void;
  onClose: () => void;
}

/** Offers hue and saturation only, so that no choice is too dark to be seen. */
export function ColorPickerSheet({ initialColorHex, onSelect, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [colorHex, setColorHex] = useState(initialColorHex);

  function confirmColor(): void {
    onSelect(colorHex);
    onClose();
  }

  return (
    <Sheet
      title={t('light.colour.custom')}
      body={t('light.colour.pickerHint')}
      onClose={onClose}
      actions={
        <Pair>
          <Button label={t('common.cancel')} onPress={onClose} />
          <Button variant="primary" label={t('light.colour.use')} onPress={confirmColor} />
        </Pair>
      }
    >
      <ColorPicker
        value={initialColorHex}
        enableColorAnnouncements={false}
        onCompleteJS={({ hex }) => setColorHex(hex.toUpperCase())}
        style={styles.picker}
      >
        <Panel3 accessibilityLabel={t('light.colour.wheel')} />
      </ColorPicker>
      <Row gap="md" justify="center">
        <ColorDot colorHex={colorHex} />
        <Text weight="bold">{colorHex}</Text>
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { width: '68%', maxWidth: 280, alignSelf: 'center' },
});
