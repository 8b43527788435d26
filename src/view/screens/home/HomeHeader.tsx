import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, IconButton, SPACING, Touchable } from '../../../design-system';
import { useInbox } from '../../../hooks/notifications/useInbox';
import { useMerchant } from '../../../hooks/session/useMerchant';
import { MerchantAvatar } from '../../elements/MerchantAvatar';

function InboxButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { unreadCount } = useInbox();
  const hasUnread = unreadCount > 0;
  return (
    <IconButton
      icon={Bell}
      label={
        hasUnread
          ? t('notifications.titleWithUnread', { count: unreadCount })
          : t('notifications.title')
      }
      hasIndicator={hasUnread}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { legalName, tradeName, taxType } = useMerchant();
  const [firstName = legalName] = legalName.split(' ');
  const shopName = tradeName ?? legalName;
  const isPerson = taxType === 'CPF';

  return (
    <Header
      title={t('home.greeting', { name: isPerson ? firstName : shopName })}
      subtitle={isPerson ? shopName : legalName}
      leading={
        <Touchable
          aria-label={t('home.profile')}
          hitSlop={SPACING.sm}
          onPress={() => navigation.navigate('Profile')}
        >
          <MerchantAvatar />
        </Touchable>
      }
      trailing={<InboxButton />}
    />
  );
}
