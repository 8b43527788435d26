import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import styled, { useTheme } from 'styled-components/native';
import { getColor, RADIUS, Row, SPACING, TYPOGRAPHY } from '../../../design-system';
import type { SalesSummary } from '../../../services/api/schema.generated';
import { ChartColumn } from './ChartColumn';
import { getSeriesAxis, type ChartAxis } from './getChartAxis';
import { useChartLabels } from './useChartLabels';

const PLOT_HEIGHT = 140;
const AXIS_WIDTH = 44;
const BAR_GAP = 2;
const BAR_WIDTH_RATIO = 0.32;
const MIN_BAR_HEIGHT = 3;
const MIN_LABELED_COLUMN_WIDTH = 26;
const AXIS_LABEL_STYLE: ViewStyle = { justifyContent: 'flex-end', paddingRight: SPACING.xs };

/** What the chart library adds to `PLOT_HEIGHT`, above the top rule and below the axis. */
const CHART_MARGIN = 12;

export const BAR_PLOT_HEIGHT =
  SPACING.sm + PLOT_HEIGHT + CHART_MARGIN + TYPOGRAPHY.caption.lineHeight;

const Highlight = styled.View`
  position: absolute;
  top: ${TYPOGRAPHY.caption.lineHeight}px;
  bottom: ${TYPOGRAPHY.caption.lineHeight}px;
  border-radius: ${RADIUS.badge}px;
  background-color: ${getColor('chartSecondary')};
  opacity: 0.14;
`;

const BarsLayer = styled.View`
  padding: ${SPACING.sm}px 0 ${TYPOGRAPHY.caption.lineHeight}px;
`;

const ColumnsLayer = styled(Row)`
  position: absolute;
  top: 0;
  bottom: 0;
`;

function getColumnGap(columnWidth: number): number {
  return columnWidth * (1 - 2 * BAR_WIDTH_RATIO) - BAR_GAP;
}

/** Keeps a small amount distinguishable from zero, and an outlier within the axis. */
function clampBarValue(amountCents: number, maxCents: number): number {
  const minCents = amountCents === 0 ? 0 : (maxCents * MIN_BAR_HEIGHT) / PLOT_HEIGHT;
  return Math.min(Math.max(amountCents, minCents), maxCents);
}

function Bars({
  summary,
  axis,
  columnWidth,
}: {
  summary: SalesSummary;
  axis: ChartAxis;
  columnWidth: number;
}): ReactElement {
  const { colors } = useTheme();
  const { formatCompactAmount } = useChartLabels(summary.interval);
  const { stepCents, sectionCount } = axis;
  const maxCents = stepCents * sectionCount;
  const bars = summary.series.flatMap(({ grossCents, netCents }) => [
    {
      value: clampBarValue(grossCents, maxCents),
      frontColor: colors.chartPrimary,
      spacing: BAR_GAP,
    },
    {
      value: clampBarValue(netCents, maxCents),
      frontColor: colors.chartSecondary,
      spacing: getColumnGap(columnWidth),
    },
  ]);
  const axisLabels = Array.from({ length: sectionCount + 1 }, (_, index) =>
    formatCompactAmount(index * stepCents, stepCents),
  );

  return (
    <BarChart
      data={bars}
      width={columnWidth * summary.series.length}
      height={PLOT_HEIGHT}
      barWidth={columnWidth * BAR_WIDTH_RATIO}
      barBorderTopLeftRadius={5}
      barBorderTopRightRadius={5}
      initialSpacing={0}
      endSpacing={0}
      maxValue={maxCents}
      noOfSections={sectionCount}
      yAxisLabelTexts={axisLabels}
      yAxisLabelWidth={AXIS_WIDTH}
      yAxisLabelContainerStyle={AXIS_LABEL_STYLE}
      yAxisTextStyle={{ ...TYPOGRAPHY.caption, color: colors.textSecondary }}
      yAxisThickness={0}
      xAxisColor={colors.divider}
      xAxisLabelsHeight={0}
      rulesColor={colors.divider}
      allowFontScaling={false}
      disablePress
      disableScroll
    />
  );
}

interface BarPlotProps {
  summary: SalesSummary;
  width: number;
  selectedIndex: number;
  onSelect(index: number): void;
}

export function BarPlot({ summary, width, selectedIndex, onSelect }: BarPlotProps): ReactElement {
  const { series, interval } = summary;
  const { describePoint, formatAxisDate, formatCompactAmount } = useChartLabels(interval);
  const axis = getSeriesAxis(series.map(point => point.grossCents));
  const plotWidth = width - AXIS_WIDTH;
  const columnWidth = plotWidth / series.length;
  const plotLeft = AXIS_WIDTH - getColumnGap(columnWidth) / 2;
  const labelStep = Math.ceil(MIN_LABELED_COLUMN_WIDTH / columnWidth);

  function formatOverflow(grossCents: number): string | undefined {
    const exceedsAxis = grossCents > axis.stepCents * axis.sectionCount;
    return exceedsAxis ? formatCompactAmount(grossCents, grossCents / 10) : undefined;
  }

  return (
    <>
      <Highlight style={{ width: columnWidth, left: plotLeft + selectedIndex * columnWidth }} />
      <BarsLayer aria-hidden>
        <Bars summary={summary} axis={axis} columnWidth={columnWidth} />
      </BarsLayer>
      <ColumnsLayer align="stretch" style={{ width: plotWidth, left: plotLeft }}>
        {series.map((point, index) => (
          <ChartColumn
            key={point.startDate}
            description={describePoint(point)}
            axisLabel={(index - selectedIndex) % labelStep === 0 ? formatAxisDate(point) : ''}
            overflowLabel={formatOverflow(point.grossCents)}
            isSelected={index === selectedIndex}
            onPress={() => onSelect(index)}
          />
        ))}
      </ColumnsLayer>
    </>
  );
}
