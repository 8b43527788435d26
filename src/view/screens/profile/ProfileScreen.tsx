import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  Card,
  Column,
  ConfirmSheet,
  DetailRow,
  HeroCard,
  Row,
  Screen,
  Text,
} from '../../../design-system';
import { useMerchant } from '../../../hooks/session/useMerchant';
import { useSignOut } from '../../../hooks/session/useSignOut';
import { useFormatters } from '../../../hooks/useFormatters';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { PreferenceControls } from './PreferenceControls';

function MerchantSummary(): ReactElement {
  const { t } = useTranslation();
  const { formatPhone, formatTaxId } = useFormatters();
  const merchant = useMerchant();
  const displayName = merchant.tradeName ?? merchant.legalName;
  return (
    <>
      <HeroCard>
        <Row gap="lg">
          <Avatar name={displayName} isLarge />
          <Column flex gap="xxs">
            <Text variant="heading">{displayName}</Text>
            <Text color="textSecondary">{merchant.email}</Text>
          </Column>
        </Row>
      </HeroCard>
      <Card>
        <DetailRow label={t(`profile.legalName.${merchant.taxType}`)} value={merchant.legalName} />
        <DetailRow label={merchant.taxType} value={formatTaxId(merchant.taxId)} />
        <DetailRow label={t('profile.phone')} value={formatPhone(merchant.phone)} />
      </Card>
    </>
  );
}

function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t('profile.signOut')}
        icon={LogOut}
        variant="danger"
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
    </>
  );
}

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('profile.title')} />}>
      <MerchantSummary />
      <PreferenceControls />
      <SignOutButton />
    </Screen>
  );
}
