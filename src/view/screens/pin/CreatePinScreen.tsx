import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Note, Screen } from '../../../design-system';
import { useCreatePin } from '../../../hooks/pin/useCreatePin';
import { NewPinForm } from '../../elements/NewPinForm';
import { SignOutHeader } from '../../elements/SignOutHeader';

export function CreatePinScreen(): ReactElement {
  const { t } = useTranslation();
  const createPin = useCreatePin();
  return (
    <Screen
      width="form"
      header={<SignOutHeader title={t('pin.title')} />}
      footer={
        <Note icon={LockKeyhole} align="center">
          {t('pin.privacyNote')}
        </Note>
      }
    >
      <NewPinForm title={t('pin.create.title')} savePin={createPin} />
    </Screen>
  );
}
