import { FeeTableScreen } from '../../view/screens/paymentSettings/FeeTableScreen';
import { PaymentSettingsScreen } from '../../view/screens/paymentSettings/PaymentSettingsScreen';

export const inPersonScreens = {
  PaymentSettings: PaymentSettingsScreen,
  FeeTable: FeeTableScreen,
};
