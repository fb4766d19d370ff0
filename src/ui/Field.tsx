import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { Icon } from './Icon';
import { Column, Row } from './layout';
import { ScrollIntoView } from './ScrollIntoView';
import { Text, textVariantStyles } from './Text';
import { useTheme } from './theme';
import { colors, fontFamilies, radii, sizes, spacing, textVariants } from './tokens';

interface Props extends Pick<
  TextInputProps,
  'autoCapitalize' | 'autoFocus' | 'inputMode' | 'multiline' | 'onFocus' | 'placeholder'
> {
  label: string;
  value: string;
  onChange: (value: string) => void;
  onSubmit?: () => void;
  /** Such as "12/16". The field itself never truncates. */
  counter?: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
  /** Gives a multi-line field the height of one line until its text needs more. */
  isCompact?: boolean;
}

export function Field({
  label,
  value,
  onChange,
  onSubmit,
  counter,
  hint,
  error,
  isCompact = false,
  onFocus,
  ...inputProps
}: Props): ReactNode {
  const { accentColor, announceText } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  // iOS has no live region, so VoiceOver would not read an error that appears.
  useEffect(() => {
    if (error !== undefined) announceText(error);
  }, [announceText, error]);

  return (
    <ScrollIntoView isActive={error !== undefined}>
      <Column gap="sm">
        <Row gap="sm" justify="between">
          <Text variant="label" tone="secondary">
            {label}
          </Text>
          {counter !== undefined && (
            <View>
              <Text variant="caption" tone={error === undefined ? 'secondary' : 'accent'}>
                {counter}
              </Text>
            </View>
          )}
        </Row>
        <TextInput
          {...inputProps}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onSubmitEditing={onSubmit}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={() => setIsFocused(false)}
          autoComplete="off"
          autoCorrect={false}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={textVariants.body.maxFontScale}
          placeholderTextColor={colors.secondaryText}
          selectionColor={accentColor}
          style={[
            textVariantStyles.body,
            styles.input,
            inputProps.inputMode === 'tel' && styles.leftToRight,
            inputProps.multiline && !isCompact && styles.multiline,
            (isFocused || error !== undefined) && { borderColor: accentColor },
          ]}
        />
        {error !== undefined && (
          <View style={styles.error}>
            <Icon icon={CircleAlert} size="small" tone="accent" />
            <Text variant="detail">{error}</Text>
          </View>
        )}
        {error === undefined && hint !== undefined && (
          <Text variant="detail" tone="secondary">
            {hint}
          </Text>
        )}
      </Column>
    </ScrollIntoView>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.rescueTarget - spacing.xs,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: fontFamilies.regular,
  },
  leftToRight: { writingDirection: 'ltr' },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  error: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
