import { useNavigation } from '@react-navigation/native';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { type ReactElement } from 'react';
import { Button, Screen } from '../../../design-system';
import { CameraPermissionGate } from '../camera/CameraPermissionGate';
import { OfflineBanner } from '../OfflineBanner';
import { ScreenHeader } from '../ScreenHeader';
import { ScannerViewfinder, type ScannerViewfinderProps } from './ScannerViewfinder';

interface CodeScannerViewProps extends ScannerViewfinderProps {
  title: string;
  permissionMessage: string;
  manualEntryLabel: string;
}

/** A whole scanner screen. It is opened from the screen that takes the same code as text. */
export function CodeScannerView({
  title,
  permissionMessage,
  manualEntryLabel,
  ...viewfinderProps
}: CodeScannerViewProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen
      width="form"
      isCentered
      banner={<OfflineBanner />}
      header={<ScreenHeader title={title} />}
      footer={
        <Button label={manualEntryLabel} icon={Keyboard} onPress={() => navigation.goBack()} />
      }
    >
      <CameraPermissionGate deniedMessage={permissionMessage}>
        <ScannerViewfinder {...viewfinderProps} />
      </CameraPermissionGate>
    </Screen>
  );
}
