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

  return (
    <Header
      title={
        taxType === 'CPF' ? t('home.greeting', { name: firstName }) : t('home.companyGreeting')
      }
      subtitle={tradeName ?? legalName}
      leading={
        <Touchable
          aria-label={t('home.profile')}
          hitSlop={SPACING.sm}
          onPress={() => navigation.navigate('Profile')}
        >
          <Avatar name={legalName} />
        </Touchable>
      }
    />
  );
}
