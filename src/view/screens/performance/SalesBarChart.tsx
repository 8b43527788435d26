import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from 'react-native-gifted-charts';
import { useTheme } from 'styled-components/native';
import type { IsoDate } from '../../../../domain/isoDate';
import { Column, Row, Text, TYPOGRAPHY } from '../../../design-system';
import { useFormatters } from '../../../hooks/useFormatters';
import type { SalesSummary } from '../../../services/api/schema.generated';
import { getChartAxis, type ChartAxis } from './getChartAxis';
import { LegendLabel } from './LegendLabel';

const PLOT_HEIGHT = 168;
const AXIS_WIDTH = 44;
const BAR_GAP = 2;
const BAR_WIDTH_RATIO = 0.32;

type Series = SalesSummary['series'];

function useAxisLabels({ stepCents, sectionCount }: ChartAxis): string[] {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const stepReais = stepCents / 100;

  function formatTick(reais: number): string {
    if (reais === 0 || stepReais < 1_000) {
      return formatInteger(reais);
    }
    return stepReais < 1_000_000
      ? t('performance.thousands', { value: formatInteger(reais / 1_000) })
      : t('performance.millions', { value: formatInteger(reais / 1_000_000) });
  }

  return Array.from({ length: sectionCount + 1 }, (_, index) => formatTick(index * stepReais));
}

function DayLabel({ date }: { date: IsoDate }): ReactElement {
  const { formatDate } = useFormatters();

  return (
    <Column flex>
      <Text variant="caption" color="textSecondary" align="center" numberOfLines={1}>
        {formatDate(date, 'weekdayShort')}
      </Text>
    </Column>
  );
}

function Plot({ series, width }: { series: Series; width: number }): ReactElement {
  const { colors } = useTheme();
  const axis = getChartAxis(Math.max(...series.map(day => day.grossCents)));
  const axisLabels = useAxisLabels(axis);
  const dayWidth = width / series.length;
  const barWidth = dayWidth * BAR_WIDTH_RATIO;
  const dayGap = dayWidth - 2 * barWidth - BAR_GAP;
  const bars = series.flatMap(day => [
    { value: day.grossCents, frontColor: colors.chartPrimary, spacing: BAR_GAP },
    { value: day.netCents, frontColor: colors.chartSecondary, spacing: dayGap },
  ]);

  return (
    <Column>
      <BarChart
        data={bars}
        width={width}
        height={PLOT_HEIGHT}
        barWidth={barWidth}
        barBorderTopLeftRadius={5}
        barBorderTopRightRadius={5}
        initialSpacing={0}
        endSpacing={0}
        maxValue={axis.stepCents * axis.sectionCount}
        noOfSections={axis.sectionCount}
        yAxisLabelTexts={axisLabels}
        yAxisLabelWidth={AXIS_WIDTH}
        yAxisTextStyle={{ ...TYPOGRAPHY.caption, color: colors.textSecondary }}
        yAxisThickness={0}
        xAxisColor={colors.divider}
        xAxisLabelsHeight={0}
        rulesColor={colors.divider}
        disablePress
        disableScroll
      />
      <Row style={{ width, marginLeft: AXIS_WIDTH - dayGap / 2 }}>
        {series.map(day => (
          <DayLabel key={day.startDate} date={day.startDate} />
        ))}
      </Row>
    </Column>
  );
}

export function SalesBarChart({ series }: { series: Series }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const dayDescriptions = series.map(day =>
    t('performance.chartDay', {
      date: formatDate(day.startDate, 'dayMonth'),
      gross: formatMoney(day.grossCents),
      net: formatMoney(day.netCents),
    }),
  );

  return (
    <Column
      accessible
      role="img"
      aria-label={dayDescriptions.join('; ')}
      gap="md"
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && <Plot series={series} width={width - AXIS_WIDTH} />}
      <Row gap="lg" justify="center">
        <LegendLabel color={colors.chartPrimary} label={t('sales.gross')} />
        <LegendLabel color={colors.chartSecondary} label={t('sales.net')} />
      </Row>
    </Column>
  );
}
