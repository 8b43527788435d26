import { ChargeAmountScreen } from '../../view/screens/charge/amount/ChargeAmountScreen';
import { ChargeMethodScreen } from '../../view/screens/charge/ChargeMethodScreen';
import { OpenChargeScreen } from '../../view/screens/charge/openCharge/OpenChargeScreen';
import { OpenChargeStatusScreen } from '../../view/screens/charge/openCharge/OpenChargeStatusScreen';
import { SaleReceiptScreen } from '../../view/screens/charge/receipt/SaleReceiptScreen';
import { RefundResultScreen } from '../../view/screens/charge/refund/RefundResultScreen';
import { RefundScreen } from '../../view/screens/charge/refund/RefundScreen';
import { RefundStatusScreen } from '../../view/screens/charge/refund/RefundStatusScreen';
import { SlipPayerScreen } from '../../view/screens/charge/slip/SlipPayerScreen';
import { TypedCardScreen } from '../../view/screens/charge/typedCard/TypedCardScreen';
import { TypedCardStatusScreen } from '../../view/screens/charge/typedCard/TypedCardStatusScreen';

export const chargeScreens = {
  ChargeMethod: ChargeMethodScreen,
  ChargeAmount: ChargeAmountScreen,
  SaleReceipt: SaleReceiptScreen,
  TypedCard: TypedCardScreen,
  TypedCardStatus: TypedCardStatusScreen,
  SlipPayer: SlipPayerScreen,
  OpenCharge: OpenChargeScreen,
  OpenChargeStatus: OpenChargeStatusScreen,
  Refund: RefundScreen,
  RefundStatus: RefundStatusScreen,
  RefundResult: RefundResultScreen,
};
