import { useNavigation } from '@react-navigation/native';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  ConfirmSheet,
  HeroCard,
  ListCard,
  ListRow,
  Row,
  Screen,
  Text,
} from '../../../design-system';
import { useMerchant } from '../../../hooks/session/useMerchant';
import { useSignOut } from '../../../hooks/session/useSignOut';
import { MerchantAvatar } from '../../elements/MerchantAvatar';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { PreferenceControls } from './PreferenceControls';
import { SecuritySection } from './SecuritySection';

function MerchantCard(): ReactElement {
  const { tradeName, legalName, email } = useMerchant();
  const displayName = tradeName ?? legalName;
  return (
    <HeroCard>
      <Row gap="lg">
        <MerchantAvatar isLarge />
        <Column flex gap="xxs">
          <Text variant="heading" numberOfLines={2}>
            {displayName}
          </Text>
          <Text color="textSecondary" numberOfLines={1}>
            {email}
          </Text>
        </Column>
      </Row>
    </HeroCard>
  );
}

function BusinessSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        icon={UserRound}
        title={t('profile.details.title')}
        subtitle={t('profile.details.subtitle')}
        hasChevron
        onPress={() => navigation.navigate('MerchantDetails')}
      />
      <ListRow
        icon={HandCoins}
        title={t('paymentSettings.title')}
        subtitle={t('profile.paymentSettingsSubtitle')}
        hasChevron
        onPress={() => navigation.navigate('PaymentSettings')}
      />
    </ListCard>
  );
}

function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Column paddingY="sm">
      <Button
        label={t('profile.signOut')}
        icon={LogOut}
        variant="outline"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('profile.signOutTitle')}
        message={t('profile.signOutMessage')}
        confirmLabel={t('profile.signOut')}
        cancelLabel={t('common.cancel')}
        onConfirm={signOut}
        isDestructive
      />
    </Column>
  );
}

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader title={t('profile.title')} />}>
      <MerchantCard />
      <BusinessSection />
      <SecuritySection />
      <PreferenceControls />
      <SignOutButton />
      <Button
        label={t('deletion.title')}
        variant="danger"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Screen>
  );
}
