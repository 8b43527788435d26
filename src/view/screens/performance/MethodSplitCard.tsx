import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';
import { useTheme } from 'styled-components/native';
import { SALE_METHODS } from '../../../../domain/saleMethods';
import {
  Card,
  Column,
  MAX_REGULAR_FONT_SCALE,
  Row,
  Text,
  useIsLargeText,
} from '../../../design-system';
import { useFormatters } from '../../../hooks/useFormatters';
import type { SalesSummary } from '../../../services/api/schema.generated';
import { LegendLabel } from './LegendLabel';

function formatShare(partCents: number, totalCents: number): string {
  const percentage = Math.round((100 * partCents) / totalCents);
  return percentage === 0 ? '<1%' : `${percentage}%`;
}

export function MethodSplitCard({ summary }: { summary: SalesSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const { colors, chartSeries } = useTheme();
  const isLargeText = useIsLargeText();
  const Layout = isLargeText ? Column : Row;
  const slices = summary.byMethod
    .map(({ method, grossCents }) => ({
      method,
      value: grossCents,
      color: chartSeries[SALE_METHODS.indexOf(method)] ?? colors.neutral,
    }))
    .sort((first, second) => second.value - first.value);

  return (
    <Card>
      <Layout gap="lg">
        <Column accessible align="center">
          <PieChart
            data={slices}
            donut
            radius={58}
            innerRadius={41}
            innerCircleColor={colors.card}
          />
          <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
            <Text variant="header" maxFontSizeMultiplier={MAX_REGULAR_FONT_SCALE}>
              {formatInteger(summary.saleCount)}
            </Text>
            <Text
              variant="secondary"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_REGULAR_FONT_SCALE}
            >
              {t('performance.saleUnit', { count: summary.saleCount })}
            </Text>
          </Column>
        </Column>
        <Column flex={!isLargeText} gap="sm">
          {slices.map(({ method, value, color }) => (
            <Row key={method} accessible gap="sm">
              <Column flex>
                <LegendLabel color={color} label={t(`sales.shortMethod.${method}`)} />
              </Column>
              <Text variant="label">{formatShare(value, summary.grossCents)}</Text>
            </Row>
          ))}
        </Column>
      </Layout>
    </Card>
  );
}
