import { router } from 'expo-router';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import type { Coordinates } from '../../core/geo/location';
import {
  createMarks,
  findNearestMark,
  getInitialRangeIndex,
  PLOT_RANGES_METERS,
  projectEntries,
} from '../../core/inbox/plotLayout';
import type { InboxEntry } from '../../core/message/message';
import { SECOND_MS } from '../../core/time';
import { Direction } from '../../ui/Direction';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { sizes } from '../../ui/tokens';
import { useTranslation } from '../../ui/useTranslation';
import { useClockValue } from '../shared/time/useClockValue';
import { useFormatter } from '../shared/useFormatter';
import { useServices } from '../shared/useServices';
import { PLOT_MARGIN, PlotDrawing } from './PlotDrawing';
import { PlotLegend } from './PlotLegend';

const MAX_PLOT_SIZE = 480;
/** How often the marks are checked for staleness. */
const REFRESH_INTERVAL_MS = 15 * SECOND_MS;

interface Props {
  /** In descending urgency: the first entries get a label, and take precedence in a tap on overlapping marks. */
  entries: readonly InboxEntry[];
  origin: Coordinates;
}

export function EntryPlot({ entries, origin }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { location, steadyClock } = useServices();
  const ownAccuracyMeters = useStore(location.store, ({ fix }) => fix && Math.round(fix.accuracyMeters ?? 0));
  const size = Math.min(useWindowDimensions().width - 2 * sizes.screenMargin, MAX_PLOT_SIZE);
  const nowSteadyMs = useClockValue(
    () => Math.ceil(steadyClock.getSteadyMs() / REFRESH_INTERVAL_MS) * REFRESH_INTERVAL_MS,
  );

  const points = useMemo(() => projectEntries(entries, origin), [entries, origin]);
  const initialRangeIndex = useMemo(() => getInitialRangeIndex(points), [points]);
  const [chosenRangeIndex, setRangeIndex] = useState<number | null>(null);
  const rangeIndex = chosenRangeIndex ?? initialRangeIndex;
  const rangeMeters = PLOT_RANGES_METERS[rangeIndex] ?? 0;
  const marks = useMemo(
    () => createMarks(points, { rangeMeters, radius: size / 2 - PLOT_MARGIN }, nowSteadyMs),
    [nowSteadyMs, points, rangeMeters, size],
  );

  const tap = Gesture.Tap()
    .withTestId('plot-tap')
    .runOnJS(true)
    .onEnd(({ x, y }, isTap) => {
      const mark = findNearestMark(marks, { x: x - size / 2, y: y - size / 2 }, sizes.touchTarget / 2);
      if (isTap && mark) router.navigate({ pathname: '/message', params: { id: mark.entry.id } });
    });

  return (
    <Column gap="sm">
      <Column align="center">
        <Direction direction="ltr">
          <GestureDetector gesture={tap}>
            <View accessible role="img" aria-label={t('inbox.plot.label')} collapsable={false}>
              <PlotDrawing
                size={size}
                rangeMeters={rangeMeters}
                marks={marks}
                ownAccuracyMeters={ownAccuracyMeters}
              />
            </View>
          </GestureDetector>
        </Direction>
      </Column>
      <Row gap="sm" justify="between">
        <IconButton
          icon={Minus}
          label={t('inbox.plot.zoomOut')}
          isDisabled={rangeIndex === PLOT_RANGES_METERS.length - 1}
          onPress={() => setRangeIndex(rangeIndex + 1)}
        />
        <Text weight="bold" align="center">
          {t('inbox.plot.range', { distance: formatDistance(rangeMeters) })}
        </Text>
        <IconButton
          icon={Plus}
          label={t('inbox.plot.zoomIn')}
          isDisabled={rangeIndex === 0}
          onPress={() => setRangeIndex(rangeIndex - 1)}
        />
      </Row>
      <PlotLegend marks={marks} unlocatedCount={entries.length - points.length} />
    </Column>
  );
}
