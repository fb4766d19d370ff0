import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useStore } from 'zustand';
import type { PlotMark } from '../../core/inbox/plotLayout';
import { joinDetails } from '../../i18n/joinDetails';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { colors } from '../../ui/tokens';
import { useTranslation } from '../../ui/useTranslation';
import { useFixSummary } from '../shared/location/useFixSummary';
import { useServices } from '../shared/useServices';

function LegendRow({
  text,
  count,
  children,
}: {
  text: string;
  count?: number;
  children: ReactNode;
}): ReactNode {
  if (count === 0) return null;
  return (
    <Row gap="md">
      <Svg width={20} height={20} viewBox="-10 -10 20 20">
        {children}
      </Svg>
      <Text variant="detail">{joinDetails(text, count?.toString())}</Text>
    </Row>
  );
}

export function PlotLegend({
  marks,
  unlocatedCount,
}: {
  marks: readonly PlotMark[];
  unlocatedCount: number;
}): ReactNode {
  const { t } = useTranslation();
  const { accentColor } = useTheme();
  const fix = useStore(useServices().location.store, (state) => state.fix);
  const fixSummary = useFixSummary(fix);
  const clampedCount = marks.filter(({ isClamped }) => isClamped).length;
  const staleCount = marks.filter(({ isClamped, isStale }) => isStale && !isClamped).length;

  return (
    <Card>
      {fix && (
        <LegendRow text={joinDetails(t('inbox.plot.you'), fixSummary)}>
          <Path d="M-8 0H8M0-8V8" stroke={colors.text} strokeWidth={2.5} strokeLinecap="round" />
        </LegendRow>
      )}
      <LegendRow text={t('inbox.plot.fresh')} count={marks.length - clampedCount - staleCount}>
        <Circle r={6} fill={accentColor} />
      </LegendRow>
      <LegendRow text={t('inbox.plot.stale')} count={staleCount}>
        <Circle r={6} fill="none" stroke={accentColor} strokeWidth={2} />
      </LegendRow>
      <LegendRow text={t('inbox.plot.clamped')} count={clampedCount}>
        <Path d="M-4 4 4-4" stroke={accentColor} strokeWidth={3} strokeLinecap="round" />
      </LegendRow>
      <LegendRow text={t('inbox.plot.unlocated')} count={unlocatedCount}>
        <Circle r={6} fill="none" stroke={colors.outline} strokeDasharray="2 2" />
      </LegendRow>
      <Text variant="caption" tone="secondary">
        {t('inbox.plot.hint')}
      </Text>
    </Card>
  );
}
