import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './layout';
import { ProgressBar } from './ProgressBar';

/** One bar of equal width for each step. */
export function SegmentedProgress({
  progresses,
}: {
  progresses: ComponentProps<typeof ProgressBar>['progress'][];
}): ReactNode {
  return (
    <Row gap="xs">
      {progresses.map((progress, index) => (
        <View key={index} style={styles.segment}>
          <ProgressBar progress={progress} />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1 },
});
