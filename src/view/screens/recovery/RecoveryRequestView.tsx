import { zodResolver } from '@hookform/resolvers/zod';
import Camera from 'lucide-react-native/icons/camera';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { Card, Note, PageTitle, Screen } from '../../../design-system';
import { useRequestRecovery, type RecoveryIdentity } from '../../../hooks/recovery/useOwnRecovery';
import { useMerchantQuery } from '../../../hooks/session/useMerchant';
import { formatTaxId } from '../../../shared/formatting/identifiers';
import { PhotoCapture } from '../../elements/camera/PhotoCapture';
import { EmailField } from '../../elements/form/EmailField';
import { createEmailRule, createTaxIdRule } from '../../elements/form/fieldRules';
import { getNextFieldProps } from '../../elements/form/getNextFieldProps';
import { TaxIdField } from '../../elements/form/TaxIdField';
import { OnlineButton } from '../../elements/OnlineButton';
import { ScreenHeader } from '../../elements/ScreenHeader';

export function RecoveryRequestView(): ReactElement {
  const { t } = useTranslation();
  const { data: merchant } = useMerchantQuery();
  const request = useRequestRecovery();
  const [identity, setIdentity] = useState<RecoveryIdentity | null>(null);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(z.object({ email: createEmailRule(t), taxId: createTaxIdRule(t) })),
    defaultValues: { email: merchant?.email ?? '', taxId: formatTaxId(merchant?.taxId ?? '') },
    mode: 'onTouched',
  });
  const openCamera = handleSubmit(values => {
    Keyboard.dismiss();
    request.clearError();
    setIdentity(values);
  });

  if (identity) {
    return (
      <PhotoCapture
        subject="selfie_with_id"
        upload={request}
        onConfirm={photo => request.run(identity, photo)}
        onClose={() => setIdentity(null)}
      />
    );
  }
  return (
    <Screen
      width="form"
      header={<ScreenHeader title={t('recovery.title')} />}
      footer={
        <OnlineButton label={t('recovery.request.submit')} icon={Camera} onPress={openCamera} />
      }
    >
      <PageTitle
        title={t('recovery.request.heading')}
        description={t('recovery.request.description')}
      />
      <Card gap="lg">
        <EmailField
          control={control}
          name="email"
          label={t('recovery.request.email')}
          {...getNextFieldProps(() => setFocus('taxId'))}
        />
        <TaxIdField
          control={control}
          name="taxId"
          label={t('recovery.request.taxId')}
          returnKeyType="done"
          onSubmitEditing={() => openCamera()}
        />
      </Card>
      <Note icon={Smartphone}>{t('recovery.request.note')}</Note>
    </Screen>
  );
}
