import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, useCardIcon } from '../../ui/Card';
import { Chevron } from '../../ui/Chevron';
import { RowContent } from '../../ui/RowContent';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { colors, radii, sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useTranslation } from '../../ui/useTranslation';
import type { BeaconProblem } from './useBeaconProblems';

interface Props {
  problems: readonly BeaconProblem[];
  /** Omits the explanation of a problem that has a button. */
  isBrief: boolean;
}

/** Shows one problem and its button. The index starts at 0, so pass a `key` that changes with the list. */
export function ProblemCard({ problems, isBrief }: Props): ReactNode {
  const { t } = useTranslation();
  const { accentColor, isTextLarge } = useTheme();
  const [index, setIndex] = useState(0);
  const problem = problems[index];
  const icon = useCardIcon(problem?.icon);
  if (!problem) return null;
  const { title, text, action } = problem;
  const pageText = `${index + 1}/${problems.length}`;
  const pager = problems.length > 1 && (
    <Touchable
      label={[pageText, t('beacon.nextProblem')]}
      onPress={() => setIndex((index + 1) % problems.length)}
      style={[styles.button, styles.pager]}
    >
      <Text variant="compact" tone="secondary">
        {pageText}
      </Text>
      <Chevron />
    </Touchable>
  );
  const hasButtonRow = action !== undefined || (isTextLarge && problems.length > 1);

  return (
    <Card>
      <RowContent
        icon={icon}
        title={title}
        titleTone="accent"
        detail={isBrief && action ? undefined : text}
        trailing={!hasButtonRow && pager}
      />
      {hasButtonRow && (
        <View style={styles.buttons}>
          {action && (
            <Touchable
              label={action.label}
              onPress={action.onPress}
              style={[styles.button, styles.fix, { backgroundColor: accentColor }]}
            >
              <Text variant="compact" tone="onFill" align="center" isUppercase>
                {action.label}
              </Text>
            </Touchable>
          )}
          {pager}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
    borderRadius: radii.control,
  },
  fix: { flexGrow: 1, flexBasis: '60%' },
  pager: { borderWidth: 1, borderColor: colors.outline },
});
