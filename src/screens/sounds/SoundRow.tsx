import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDrawnPeriodCount } from '../../core/signal/pattern';
import { type SoundId, SOUNDS } from '../../core/signal/sounds';
import { useCardStyle } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { listRowStyles } from '../../ui/ListRow';
import { RowContent } from '../../ui/RowContent';
import { ScrollIntoView } from '../../ui/ScrollIntoView';
import { SignalPattern } from '../../ui/SignalPattern';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useTranslation } from '../../ui/useTranslation';
import { useServices } from '../shared/useServices';
import { PlayingSound } from './PlayingSound';

interface Props {
  id: SoundId;
  isPlaying: boolean;
  /** Present while the sound needs pro. */
  lockedLabel?: string;
  onStart: () => void;
}

/** One control in both states, so that a finger and a screen reader's focus can stay on it to stop. */
export function SoundRow({ id, isPlaying, lockedLabel, onStart }: Props): ReactNode {
  const { t } = useTranslation();
  const { sound } = useServices();
  const { isTextLarge } = useTheme();
  const cardStyle = useCardStyle(true);
  const title = t(`sounds.names.${id}`);
  const detail = t(`sounds.details.${id}`);
  const { pattern } = SOUNDS[id];

  const idleTrailing = (
    <>
      {!isTextLarge && (
        <View style={styles.pattern}>
          <SignalPattern pattern={pattern} periodCount={getDrawnPeriodCount(pattern)} size="medium" isMuted />
        </View>
      )}
      {lockedLabel === undefined ? <Icon icon={Play} /> : <Icon icon={Lock} tone="secondary" />}
    </>
  );

  return (
    <ScrollIntoView isActive={isPlaying}>
      {isPlaying ? (
        <Touchable
          label={[title, t('common.stop')]}
          onPress={sound.stopSound}
          style={[cardStyle, styles.card]}
        >
          <PlayingSound title={title} pattern={pattern} />
        </Touchable>
      ) : (
        <Touchable
          label={[title, detail, lockedLabel ?? t('sounds.play')]}
          onPress={onStart}
          style={listRowStyles.row}
        >
          <RowContent title={title} detail={detail} trailing={idleTrailing} />
        </Touchable>
      )}
    </ScrollIntoView>
  );
}

const styles = StyleSheet.create({
  card: { marginVertical: spacing.xs },
  pattern: { width: 60 },
});
