import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { addMonths, getBusinessDate } from '../../../../domain/isoDate';
import { Card, CardSkeleton, Column, Row, Screen, Text } from '../../../design-system';
import { useMonthlyReport } from '../../../hooks/sales/useMonthlyReport';
import { useFormatters } from '../../../hooks/useFormatters';
import { useScreenRefresh } from '../../../hooks/useScreenRefresh';
import { capitalizeText } from '../../../shared/formatting/capitalizeText';
import { PeriodPager } from '../../elements/PeriodPager';
import { QueryError } from '../../elements/QueryError';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { StaleDataBanner } from '../../elements/StaleDataBanner';
import { ReportActions } from './ReportActions';
import { ReportCards } from './ReportCards';

export function MonthlyReportScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [pageIndex, setPageIndex] = useState(0);
  const dateInMonth = addMonths(getBusinessDate(new Date()), -pageIndex);
  const month = dateInMonth.slice(0, 7);
  const reportQuery = useMonthlyReport(month);
  const refresh = useScreenRefresh([reportQuery]);
  const report = reportQuery.data;

  return (
    <Screen
      header={<ScreenHeader title={t('report.title')} />}
      banner={<StaleDataBanner refresh={refresh} />}
      footer={<ReportActions month={month} />}
      onRefresh={refresh.refetchQueries}
    >
      <Card padding="xs">
        <Row>
          <PeriodPager
            pageIndex={pageIndex}
            hasEarlierPeriod={report?.hasEarlierActivity ?? true}
            onChange={setPageIndex}
          >
            <Column accessible flex aria-live="polite">
              <Text variant="rowTitle" align="center">
                {capitalizeText(formatDate(dateInMonth, 'monthYear'))}
              </Text>
              <Text variant="secondary" color="textSecondary" align="center">
                {t(pageIndex === 0 ? 'report.inProgress' : 'report.closed')}
              </Text>
            </Column>
          </PeriodPager>
        </Row>
      </Card>
      {reportQuery.isPending && (
        <>
          <CardSkeleton label={t('common.loading')} height={150} />
          <CardSkeleton label={t('common.loading')} height={280} />
        </>
      )}
      {reportQuery.isLoadingError && (
        <QueryError error={reportQuery.error} onRetry={refresh.refetchQueries} />
      )}
      {report && <ReportCards report={report} />}
    </Screen>
  );
}
