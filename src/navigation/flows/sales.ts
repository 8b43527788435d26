import { ReceivablesScreen } from '../../view/screens/receivables/ReceivablesScreen';
import { SettlementScreen } from '../../view/screens/receivables/SettlementScreen';
import { UpcomingSettlementScreen } from '../../view/screens/receivables/UpcomingSettlementScreen';
import { MonthlyReportScreen } from '../../view/screens/report/MonthlyReportScreen';
import { SaleDetailScreen } from '../../view/screens/sales/SaleDetailScreen';

export const salesScreens = {
  SaleDetail: SaleDetailScreen,
  Receivables: ReceivablesScreen,
  Settlement: SettlementScreen,
  UpcomingSettlement: UpcomingSettlementScreen,
  MonthlyReport: MonthlyReportScreen,
};
