import { useIsFocused } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import {
  Banner,
  BRAND_COLORS,
  ErrorState,
  getColor,
  RADIUS,
  SPACING,
  Text,
} from '../../../design-system';
import type { Lookup } from '../../../hooks/outgoing/useLookup';
import { useDeviceServices } from '../../../hooks/useDeviceServices';
import { useIsOffline } from '../../../hooks/useIsOffline';
import type { ScannerViewProps } from '../../../services/device/types';
import { ScannerGuide } from './ScannerGuide';
import { useScanHandler } from './useScanHandler';

const Viewport = styled.View`
  flex: 1;
  min-height: 280px;
  align-items: center;
  justify-content: center;
  border-radius: ${RADIUS.hero}px;
  background-color: ${BRAND_COLORS.ink};
  overflow: hidden;
`;

// A banner's fill is translucent, and would be unreadable over the camera image.
const StatusSlot = styled.View`
  position: absolute;
  right: ${SPACING.md}px;
  bottom: ${SPACING.md}px;
  left: ${SPACING.md}px;
  border-radius: ${RADIUS.tile}px;
  background-color: ${getColor('card')};
`;

export interface ScannerViewfinderProps {
  format: ScannerViewProps['format'];
  lookup: Lookup<string, unknown>;
  hint: string;
}

export function ScannerViewfinder({ format, lookup, hint }: ScannerViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const { camera } = useDeviceServices();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const { handleScan, restartScan } = useScanHandler(format, lookup);
  const [cameraError, setCameraError] = useState<Error | null>(null);

  if (cameraError) {
    return (
      <ErrorState
        title={t('camera.failedTitle')}
        message={t('outgoing.scanner.failedMessage')}
        retryLabel={t('common.retry')}
        onRetry={() => setCameraError(null)}
      />
    );
  }
  return (
    <>
      <Viewport>
        <camera.ScannerView
          format={format}
          isActive={isFocused && !isOffline}
          onScan={handleScan}
          onError={setCameraError}
          style={StyleSheet.absoluteFill}
        />
        <ScannerGuide format={format} />
        <StatusSlot>
          {lookup.isPending && <Banner tone="accent" title={t('outgoing.scanner.checking')} />}
          {lookup.errorMessage ? (
            <Banner
              tone="error"
              icon={CircleAlert}
              title={lookup.errorMessage}
              action={{ label: t('outgoing.scanner.rescan'), onPress: restartScan }}
            />
          ) : null}
        </StatusSlot>
      </Viewport>
      <Text color="textSecondary" align="center">
        {hint}
      </Text>
    </>
  );
}
