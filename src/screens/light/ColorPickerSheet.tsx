import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ColorPicker, { Panel3 } from 'reanimated-color-picker';
import { FormSheet } from '../../ui/FormSheet';
import { Row } from '../../ui/layout';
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
    <FormSheet
      title={t('light.colour.custom')}
      body={t('light.colour.pickerHint')}
      onClose={onClose}
      submitLabel={t('light.colour.use')}
      onSubmit={confirmColor}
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
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  picker: { width: '68%', maxWidth: 280, alignSelf: 'center' },
});
