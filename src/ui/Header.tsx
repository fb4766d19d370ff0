import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useTheme } from './theme';
import { sizes, spacing } from './tokens';
import { useTranslation } from './useTranslation';

interface Props {
  title: string;
  onBack?: () => void;
  /** A status or an `IconButton`. At a large text size it moves below a title that needs the width. */
  accessory?: ReactNode;
}

export function Header({ title, onBack, accessory }: Props): ReactNode {
  const { t } = useTranslation();
  const { isTextLarge } = useTheme();
  return (
    <View style={[styles.header, isTextLarge && styles.wrapping]}>
      <View style={styles.title}>
        {onBack && (
          <View style={styles.backButton}>
            <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />
          </View>
        )}
        <Text variant="title" isUppercase isHeading>
          {title}
        </Text>
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget + spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: spacing.xs,
  },
  wrapping: { flexWrap: 'wrap' },
  title: { flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  // Aligns the chevron, rather than its touch target, with the screen margin.
  backButton: { marginStart: -spacing.md, marginEnd: -spacing.xs },
});
