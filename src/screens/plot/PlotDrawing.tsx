import type { ReactNode } from 'react';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';
import { getEntryReference } from '../../core/inbox/entryStatus';
import { getLabelY, type PlotMark, selectLabelledMarks, thinMarks } from '../../core/inbox/plotLayout';
import { useTheme } from '../../ui/theme';
import { colors, fontFamilies } from '../../ui/tokens';
import { useTranslation } from '../../ui/useTranslation';

/** Between the outer ring and the edge of the drawing. */
export const PLOT_MARGIN = 22;
const MARK_RADIUS = 6;
/** Above this count, overlapping marks are drawn as one, and only this many get an accuracy circle. */
const MAX_DETAILED_MARK_COUNT = 60;
const EDGE_MARK_LENGTH = 10;
const FONT_SIZE = 11;
const BASELINE_OFFSET = 4;
const LABEL_BOX = { width: 56, height: 14, maxCount: 20 };

function getCirclePath(x: number, y: number, radius: number): string {
  return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;
}

/** One path for each style, because thousands of elements would take too long to mount. */
function createPaths(
  marks: readonly PlotMark[],
  radius: number,
): Record<'accuracy' | 'fresh' | 'stale' | 'edge', string> {
  const edgeScale = EDGE_MARK_LENGTH / radius;
  const paths = { accuracy: '', fresh: '', stale: '', edge: '' };
  for (const [index, { x, y, accuracyRadius, isClamped, isStale }] of marks.entries()) {
    if (isClamped) {
      paths.edge += `M${x} ${y}l${Math.round(x * edgeScale)} ${Math.round(y * edgeScale)}`;
      continue;
    }
    if (accuracyRadius > MARK_RADIUS && index < MAX_DETAILED_MARK_COUNT)
      paths.accuracy += getCirclePath(x, y, accuracyRadius);
    paths[isStale ? 'stale' : 'fresh'] += getCirclePath(x, y, MARK_RADIUS);
  }
  return paths;
}

interface LabelProps {
  x: number;
  y: number;
  text: string;
}

function PlotLabel({ x, y, text }: LabelProps): ReactNode {
  return (
    <SvgText
      transform={`translate(${x} ${y + BASELINE_OFFSET})`}
      textAnchor="middle"
      fontSize={FONT_SIZE}
      fontFamily={fontFamilies.bold}
      fill={colors.text}
    >
      {text}
    </SvgText>
  );
}

interface Props {
  size: number;
  rangeMeters: number;
  marks: readonly PlotMark[];
  /** The accuracy of this phone's fix, or null if the centre is not this phone. */
  ownAccuracyMeters: number | null;
}

export function PlotDrawing({ size, rangeMeters, marks, ownAccuracyMeters }: Props): ReactNode {
  const { t } = useTranslation();
  const { accentColor } = useTheme();
  const radius = size / 2 - PLOT_MARGIN;
  const drawnMarks = marks.length > MAX_DETAILED_MARK_COUNT ? thinMarks(marks, 3 * MARK_RADIUS) : marks;
  const paths = createPaths(drawnMarks, radius);

  return (
    <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
      <Circle r={radius} fill={colors.surface} stroke={colors.outline} />
      <Circle r={radius / 2} fill="none" stroke={colors.border} />
      <Path d={`M${-radius} 0H${radius}M0 ${-radius}V${radius}`} stroke={colors.divider} />
      <PlotLabel x={0} y={-radius - LABEL_BOX.height} text={t('message.northLetter')} />
      <Path
        d={paths.accuracy}
        fill={accentColor}
        fillOpacity={0.12}
        stroke={accentColor}
        strokeOpacity={0.4}
      />
      <Path d={paths.stale} fill={colors.background} stroke={accentColor} strokeWidth={2} />
      <Path d={paths.fresh} fill={accentColor} stroke={colors.background} />
      <Path d={paths.edge} stroke={accentColor} strokeWidth={3} strokeLinecap="round" />
      {selectLabelledMarks(drawnMarks, LABEL_BOX).map((mark) => (
        <PlotLabel
          key={mark.entry.id}
          x={mark.x}
          y={getLabelY(mark, LABEL_BOX.height)}
          text={getEntryReference(mark.entry.id)}
        />
      ))}
      {ownAccuracyMeters !== null && (
        <>
          <Circle r={(ownAccuracyMeters / rangeMeters) * radius} fill={colors.text} fillOpacity={0.1} />
          <Path d="M-8 0H8M0-8V8" stroke={colors.text} strokeWidth={2.5} strokeLinecap="round" />
        </>
      )}
    </Svg>
  );
}
