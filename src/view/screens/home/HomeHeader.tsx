import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Header, SPACING, Touchable } from '../../../design-system';
import { useMerchant } from '../../../hooks/session/useMerchant';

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
          <Avatar name={isPerson ? legalName : shopName} />
        </Touchable>
      }
    />
  );
}
