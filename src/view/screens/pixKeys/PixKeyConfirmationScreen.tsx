import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, PageTitle, Screen, showToast, TextField } from '../../../design-system';
import { useConfirmPixKey, useCreatePixKey } from '../../../hooks/pix/usePixKeys';
import { useIsOffline } from '../../../hooks/useIsOffline';
import type { AccountPixKey } from '../../../services/api/schema.generated';
import { formatPixKey } from '../../../shared/formatting/identifiers';
import { getErrorMessage } from '../../../shared/i18n/getErrorMessage';
import { ErrorBanner } from '../../elements/ErrorBanner';
import { OnlineButton } from '../../elements/OnlineButton';
import { ScreenHeader } from '../../elements/ScreenHeader';

const CODE_LENGTH = 6;
const CODE_MASK = Array.from({ length: CODE_LENGTH }, () => /\d/);

export function PixKeyConfirmationScreen({
  route,
}: StaticScreenProps<{ pixKey: AccountPixKey }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  // Requesting a new code gives the key a new ID.
  const [pixKey, setPixKey] = useState(route.params.pixKey);
  const [code, setCode] = useState('');
  const confirmation = useConfirmPixKey(pixKey.id);
  const keyCreation = useCreatePixKey();

  function submitCode(completeCode: string): void {
    confirmation.mutate(completeCode, {
      onSuccess() {
        showToast(t('pixKeys.created'));
        navigation.navigate('PixKeys', undefined, { pop: true });
      },
    });
  }

  function changeCode(nextCode: string): void {
    if (nextCode === code || confirmation.isPending) {
      return;
    }
    setCode(nextCode);
    confirmation.reset();
    if (nextCode.length === CODE_LENGTH) {
      submitCode(nextCode);
    }
  }

  function resendCode(): void {
    keyCreation.mutate(
      { type: pixKey.type === 'phone' ? 'phone' : 'email', value: pixKey.value },
      {
        onSuccess(newPixKey) {
          setPixKey(newPixKey);
          changeCode('');
          showToast(t('pixKeys.confirmation.resent'));
        },
      },
    );
  }

  return (
    <Screen
      width="form"
      header={<ScreenHeader title={t('pixKeys.newKey')} />}
      footer={
        <OnlineButton
          label={t('pixKeys.confirmation.submit')}
          isDisabled={code.length < CODE_LENGTH}
          isLoading={confirmation.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <PageTitle
        title={t('pixKeys.confirmation.heading')}
        description={t('pixKeys.confirmation.message', { value: formatPixKey(pixKey) })}
      />
      <Card>
        <TextField
          label={t('pixKeys.confirmation.code')}
          icon={ShieldCheck}
          value={code}
          onChangeText={changeCode}
          mask={CODE_MASK}
          error={confirmation.error ? getErrorMessage(confirmation.error, t) : undefined}
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
        />
      </Card>
      <ErrorBanner error={keyCreation.error} />
      <Button
        label={t('pixKeys.confirmation.resend')}
        variant="text"
        isDisabled={isOffline}
        isLoading={keyCreation.isPending}
        onPress={resendCode}
      />
    </Screen>
  );
}
