import { CardMachineScreen } from '../../view/screens/cardMachines/CardMachineScreen';
import { CardMachinesScreen } from '../../view/screens/cardMachines/CardMachinesScreen';
import { MachineChargeScreen } from '../../view/screens/cardMachines/MachineChargeScreen';
import { MachineStatusScreen } from '../../view/screens/cardMachines/MachineStatusScreen';
import { MachineWaitingScreen } from '../../view/screens/cardMachines/MachineWaitingScreen';
import { PairCardMachineScreen } from '../../view/screens/cardMachines/PairCardMachineScreen';
import { FeeTableScreen } from '../../view/screens/paymentSettings/FeeTableScreen';
import { PaymentSettingsScreen } from '../../view/screens/paymentSettings/PaymentSettingsScreen';
import { TapScreen } from '../../view/screens/tap/TapScreen';
import { TapStatusScreen } from '../../view/screens/tap/TapStatusScreen';

export const inPersonScreens = {
  Tap: TapScreen,
  TapStatus: TapStatusScreen,
  MachineCharge: MachineChargeScreen,
  MachineStatus: MachineStatusScreen,
  MachineWaiting: MachineWaitingScreen,
  CardMachines: CardMachinesScreen,
  CardMachine: CardMachineScreen,
  PairCardMachine: PairCardMachineScreen,
  PaymentSettings: PaymentSettingsScreen,
  FeeTable: FeeTableScreen,
};
