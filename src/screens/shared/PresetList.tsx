import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Column } from '../../ui/layout';
import { RowContent } from '../../ui/RowContent';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { colors, sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useServices } from './useServices';

interface Props<Preset> {
  presets: readonly Preset[];
  describePreset: (preset: Preset) => { title: string; detail: string; trailing?: ReactNode };
  emptyText: string;
  onSelect: (preset: Preset) => void;
  /** Returns whether it succeeded. */
  onDelete: (id: string) => boolean;
  /** Undoes a deletion. */
  onRestore: (preset: Preset) => void;
  /** Absent while the current settings cannot be saved. */
  onSave?: () => void;
}

export function PresetList<Preset extends { id: string }>({
  presets,
  describePreset,
  emptyText,
  onSelect,
  onDelete,
  onRestore,
  onSave,
}: Props<Preset>): ReactNode {
  const { t } = useTranslation();
  const { toasts } = useServices();

  function deletePreset(preset: Preset): void {
    if (!onDelete(preset.id)) return;
    toasts.showToast({
      tone: 'success',
      title: t('common.presets.deleted'),
      detail: describePreset(preset).title,
      action: { label: t('common.undo'), onPress: () => onRestore(preset) },
    });
  }

  return (
    <Section title={t('common.presets.title')}>
      <Column>
        {presets.length === 0 && (
          <Text variant="detail" tone="secondary">
            {emptyText}
          </Text>
        )}
        {presets.map((preset) => {
          const content = describePreset(preset);
          return (
            <View key={preset.id} style={styles.row}>
              <Touchable
                label={[content.title, content.detail]}
                onPress={() => onSelect(preset)}
                style={styles.preset}
              >
                <RowContent {...content} />
              </Touchable>
              <IconButton
                icon={Trash}
                label={t('common.presets.delete', { name: content.title })}
                onPress={() => deletePreset(preset)}
              />
            </View>
          );
        })}
      </Column>
      {onSave && <Button icon={Plus} label={t('common.presets.save')} onPress={onSave} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  preset: { flex: 1, minHeight: sizes.rescueTarget, justifyContent: 'center', paddingVertical: spacing.sm },
});
