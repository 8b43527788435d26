import { useNavigation } from '@react-navigation/native';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Column,
  HeroCard,
  Icon,
  Text,
  Touchable,
  useIsCompactHeight,
} from '../../../design-system';
import { useIsOffline } from '../../../hooks/useIsOffline';

export function ScanBarcodeCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const isCompactHeight = useIsCompactHeight();

  return (
    <Touchable isDisabled={isOffline} onPress={() => navigation.navigate('BillScanner')}>
      <HeroCard>
        <Column align="center" gap="xs" paddingY={isCompactHeight ? 'none' : 'md'}>
          <Icon icon={ScanBarcode} size={isCompactHeight ? 40 : 64} color="accent" />
          <Text variant="heading" align="center">
            {t('bills.scan.title')}
          </Text>
          <Text color="textSecondary" align="center">
            {t('bills.scan.description')}
          </Text>
        </Column>
      </HeroCard>
    </Touchable>
  );
}
