import { useNavigation } from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import QrCode from 'lucide-react-native/icons/qr-code';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, PageTitle, Screen } from '../../../design-system';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { OfflineBanner } from '../../elements/OfflineBanner';
import { ScreenHeader } from '../../elements/ScreenHeader';

const TRANSFER_METHODS = [
  { id: 'pix', icon: QrCode, routeName: 'PixRecipient' },
  { id: 'p2p', icon: Store, routeName: 'P2pRecipient' },
  { id: 'ted', icon: Landmark, routeName: 'TedRecipient' },
] as const;

export function TransferMethodScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();

  return (
    <Screen
      width="form"
      banner={<OfflineBanner />}
      header={<ScreenHeader title={t('outgoing.transfer.title')} />}
    >
      <PageTitle title={t('outgoing.transfer.heading')} />
      <ListCard>
        {TRANSFER_METHODS.map(({ id, icon, routeName }) => (
          <ListRow
            key={id}
            icon={icon}
            title={t(`${id}.title`)}
            subtitle={t(`outgoing.transfer.descriptions.${id}`)}
            hasChevron
            isDisabled={isOffline}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
