import { SaleDetailScreen } from '../../view/screens/sales/SaleDetailScreen';

export const salesScreens = {
  SaleDetail: SaleDetailScreen,
};
