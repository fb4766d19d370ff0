import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { UndoDeletion } from '../../../services/signals/createPresetService';
import { Button } from '../../../ui/Button';
import { DoubleTapGuard } from '../../../ui/DoubleTapGuard';
import { IconButton } from '../../../ui/IconButton';
import { Column } from '../../../ui/layout';
import { RowContent } from '../../../ui/RowContent';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { colors, doubleTapGuardsMs, sizes, spacing } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { useTranslation } from '../../../ui/useTranslation';
import { useServices } from '../useServices';

interface Props<Preset> {
  presets: readonly Preset[];
  describePreset: (preset: Preset) => { title: string; detail: string; trailing?: ReactNode };
  emptyText: string;
  onSelect: (preset: Preset) => void;
  onDelete: (id: string) => UndoDeletion | null;
  /** Absent while the current settings cannot be saved. */
  onSave?: () => void;
}

export function PresetList<Preset extends { id: string }>({
  presets,
  describePreset,
  emptyText,
  onSelect,
  onDelete,
  onSave,
}: Props<Preset>): ReactNode {
  const { t } = useTranslation();
  const { toasts } = useServices();

  function deletePreset(preset: Preset): void {
    const undoDeletion = onDelete(preset.id);
    if (!undoDeletion) return;
    toasts.showToast({
      tone: 'success',
      title: t('common.presets.deleted'),
      detail: describePreset(preset).title,
      action: { label: t('common.undo'), onPress: undoDeletion },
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
        <DoubleTapGuard key={presets.length} durationMs={doubleTapGuardsMs.screen} />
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
