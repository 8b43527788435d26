import { ChargeAmountScreen } from '../../view/screens/charge/amount/ChargeAmountScreen';
import { ChargeMethodScreen } from '../../view/screens/charge/ChargeMethodScreen';
import { SaleReceiptScreen } from '../../view/screens/charge/receipt/SaleReceiptScreen';
import { TypedCardScreen } from '../../view/screens/charge/typedCard/TypedCardScreen';
import { TypedCardStatusScreen } from '../../view/screens/charge/typedCard/TypedCardStatusScreen';

export const chargeScreens = {
  ChargeMethod: ChargeMethodScreen,
  ChargeAmount: ChargeAmountScreen,
  SaleReceipt: SaleReceiptScreen,
  TypedCard: TypedCardScreen,
  TypedCardStatus: TypedCardStatusScreen,
};
