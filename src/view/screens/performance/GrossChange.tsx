import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Badge, Column, Text, type IconComponent, type Tone } from '../../../design-system';
import { useFormatters } from '../../../hooks/useFormatters';
import type { SalesSummary } from '../../../services/api/schema.generated';

const Container = styled(Column)`
  max-width: 36%;
`;

function getChangeStyle(percent: number): { sign: string; tone: Tone; icon?: IconComponent } {
  if (percent === 0) {
    return { sign: '', tone: 'neutral' };
  }
  return percent > 0
    ? { sign: '+', tone: 'success', icon: TrendingUp }
    : { sign: '\u2212', tone: 'error', icon: TrendingDown };
}

/** The change against the previous period. Renders nothing when that period had no sales. */
export function GrossChange({ summary }: { summary: SalesSummary }): ReactElement | null {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const percent = summary.grossChangePercent;

  if (percent === null) {
    return null;
  }
  const { sign, tone, icon } = getChangeStyle(percent);
  return (
    <Container accessible align="flex-end" gap="xs">
      <Badge label={`${sign}${formatInteger(Math.abs(percent))}%`} tone={tone} icon={icon} />
      <Text variant="caption" color="textSecondary" align="right">
        {t(`performance.comparison.${summary.interval}`)}
      </Text>
    </Container>
  );
}
