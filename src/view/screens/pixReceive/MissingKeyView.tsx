import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '../../../design-system';
import { useCreatePixKey } from '../../../hooks/pix/usePixKeys';
import { ErrorBanner } from '../../elements/ErrorBanner';
import { OnlineButton } from '../../elements/OnlineButton';

export function MissingKeyView({ header }: { header: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const keyCreation = useCreatePixKey();

  return (
    <Screen
      width="form"
      isCentered
      header={header}
      footer={
        <>
          <OnlineButton
            label={t('pixReceive.missingKey.createRandom')}
            isLoading={keyCreation.isPending}
            onPress={() => keyCreation.mutate({ type: 'random' })}
          />
          <Button
            label={t('pixReceive.missingKey.chooseType')}
            variant="text"
            onPress={() => navigation.navigate('PixKeys')}
          />
        </>
      }
    >
      <EmptyState
        illustration="pixKey"
        title={t('pixReceive.missingKey.title')}
        message={t('pixReceive.missingKey.message')}
      />
      <ErrorBanner error={keyCreation.error} />
    </Screen>
  );
}
