import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, showToast } from '../../../design-system';
import { usePinPrompt } from '../../../hooks/pin/usePinPrompt';
import { usePinChange } from '../../../hooks/security/usePinChange';
import type { AsyncAction } from '../../../hooks/useAsyncAction';
import { ErrorBanner } from '../../elements/ErrorBanner';
import { NewPinForm } from '../../elements/NewPinForm';
import { OnlineButton } from '../../elements/OnlineButton';
import { PinSheet } from '../../elements/PinSheet';
import { ScreenHeader } from '../../elements/ScreenHeader';

function CurrentPinStep({ verifyPin }: { verifyPin: AsyncAction<[pin: string]> }): ReactElement {
  const { t } = useTranslation();
  const prompt = usePinPrompt(verifyPin);
  return (
    <Screen
      width="form"
      isCentered
      header={<ScreenHeader title={t('security.pin.title')} />}
      footer={
        <>
          <ErrorBanner error={prompt.requestError} />
          <OnlineButton label={t('common.continue')} onPress={prompt.open} />
        </>
      }
    >
      <EmptyState
        illustration="locked"
        title={t('security.pin.heading')}
        message={t('security.pin.description')}
      />
      <PinSheet prompt={prompt} subtitle={t('security.pin.currentPin')} onSubmit={verifyPin.run} />
    </Screen>
  );
}

export function ChangePinScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isVerified, verifyCurrentPin, saveNewPin } = usePinChange(() => {
    showToast(t('security.pin.changed'));
    navigation.navigate('Profile', undefined, { pop: true });
  });

  if (!isVerified) {
    return <CurrentPinStep verifyPin={verifyCurrentPin} />;
  }
  return (
    <Screen width="form" header={<ScreenHeader title={t('security.pin.title')} />}>
      <NewPinForm title={t('pin.replaceTitle')} savePin={saveNewPin} />
    </Screen>
  );
}
