import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, IconButton } from '../../design-system';
import { useMerchant } from '../../hooks/session/useMerchant';
import { useSignOut } from '../../hooks/session/useSignOut';
import { MerchantAvatar } from './MerchantAvatar';

/** The header of a signed-in screen from which Profile cannot be reached. */
export function SignOutHeader({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const { email } = useMerchant();
  const signOut = useSignOut();
  return (
    <Header
      title={title}
      subtitle={email}
      leading={<MerchantAvatar />}
      trailing={<IconButton icon={LogOut} label={t('profile.signOut')} onPress={signOut} />}
    />
  );
}
