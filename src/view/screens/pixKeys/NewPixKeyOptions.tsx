import { useNavigation } from '@react-navigation/native';
import IdCard from 'lucide-react-native/icons/id-card';
import Mail from 'lucide-react-native/icons/mail';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, ListCard, ListRow, SectionLabel, showToast } from '../../../design-system';
import { useCreatePixKey } from '../../../hooks/pix/usePixKeys';
import { useMerchant } from '../../../hooks/session/useMerchant';
import { useIsOffline } from '../../../hooks/useIsOffline';
import type { AccountPixKey } from '../../../services/api/schema.generated';
import { formatTaxId } from '../../../shared/formatting/identifiers';
import { ErrorBanner } from '../../elements/ErrorBanner';

/** The key types that need no input and no confirmation code. */
type InstantKeyType = 'taxId' | 'random';

interface InstantKeySheetProps {
  type: InstantKeyType;
  onClose: () => void;
}

function InstantKeySheet({ type, onClose }: InstantKeySheetProps): ReactElement {
  const { t } = useTranslation();
  const { taxType } = useMerchant();
  const keyCreation = useCreatePixKey();

  function finishCreation(): void {
    onClose();
    showToast(t('pixKeys.created'));
  }

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={t(`pixKeys.createTitles.${type}`, { taxType })}
      message={t(`pixKeys.visibilityNote.${taxType}`)}
      confirmLabel={t('pixKeys.create')}
      cancelLabel={t('common.cancel')}
      isLoading={keyCreation.isPending}
      onConfirm={() => keyCreation.mutate({ type }, { onSuccess: finishCreation })}
    >
      <ErrorBanner error={keyCreation.error} />
    </ConfirmSheet>
  );
}

export function NewPixKeyOptions({ pixKeys }: { pixKeys: AccountPixKey[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { taxId, taxType } = useMerchant();
  const [instantKeyType, setInstantKeyType] = useState<InstantKeyType | null>(null);
  const hasTaxIdKey = pixKeys.some(({ value }) => value === taxId);
  const rowProps = { hasChevron: true, isDisabled: useIsOffline() };

  return (
    <>
      <SectionLabel label={t('pixKeys.add')} />
      <ListCard>
        {!hasTaxIdKey && (
          <ListRow
            {...rowProps}
            icon={IdCard}
            title={taxType}
            subtitle={formatTaxId(taxId)}
            onPress={() => setInstantKeyType('taxId')}
          />
        )}
        <ListRow
          {...rowProps}
          icon={Smartphone}
          title={t('pix.keyTypes.phone')}
          subtitle={t('pixKeys.descriptions.phone')}
          onPress={() => navigation.navigate('PixKeyContact', { type: 'phone' })}
        />
        <ListRow
          {...rowProps}
          icon={Mail}
          title={t('pix.keyTypes.email')}
          subtitle={t('pixKeys.descriptions.email')}
          onPress={() => navigation.navigate('PixKeyContact', { type: 'email' })}
        />
        <ListRow
          {...rowProps}
          icon={Shuffle}
          title={t('pix.keyTypes.random')}
          subtitle={t('pixKeys.descriptions.random')}
          onPress={() => setInstantKeyType('random')}
        />
      </ListCard>
      {instantKeyType && (
        <InstantKeySheet type={instantKeyType} onClose={() => setInstantKeyType(null)} />
      )}
    </>
  );
}
