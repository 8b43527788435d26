import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import {
  Banner,
  ConfirmSheet,
  DetailRow,
  IconButton,
  ListRow,
  Row,
  SPACING,
} from '../../../design-system';
import { useDeletePixKey } from '../../../hooks/pix/usePixKeys';
import { useCopyText } from '../../../hooks/useCopyText';
import { useIsOffline } from '../../../hooks/useIsOffline';
import type { AccountPixKey } from '../../../services/api/schema.generated';
import { formatPixKey } from '../../../shared/formatting/identifiers';
import { ErrorBanner } from '../../elements/ErrorBanner';

const BannerSlot = styled.View`
  padding-bottom: ${SPACING.md}px;
`;

interface PixKeyProps {
  pixKey: AccountPixKey;
}

function DeleteKeyButton({ pixKey }: PixKeyProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const keyDeletion = useDeletePixKey();
  const [isConfirming, setIsConfirming] = useState(false);
  const value = formatPixKey(pixKey);

  function closeSheet(): void {
    setIsConfirming(false);
    keyDeletion.reset();
  }

  return (
    <>
      <IconButton
        icon={Trash}
        label={t('pixKeys.delete.label', { value })}
        color="error"
        isDisabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={closeSheet}
        title={t('pixKeys.delete.title')}
        message={t('pixKeys.delete.message')}
        confirmLabel={t('pixKeys.delete.confirm')}
        cancelLabel={t('common.cancel')}
        isDestructive
        isLoading={keyDeletion.isPending}
        onConfirm={() => keyDeletion.mutate(pixKey.id)}
      >
        <DetailRow label={t(`pix.keyTypes.${pixKey.type}`)} value={value} />
        <ErrorBanner error={keyDeletion.error} />
      </ConfirmSheet>
    </>
  );
}

export function PixKeyRow({ pixKey }: PixKeyProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const copyText = useCopyText();
  const value = formatPixKey(pixKey);

  return (
    <>
      <ListRow
        title={t(`pix.keyTypes.${pixKey.type}`)}
        subtitle={value}
        trailing={
          <Row>
            {pixKey.isConfirmed && (
              <IconButton
                icon={Copy}
                label={t('pixKeys.copy', { value })}
                color="accent"
                onPress={() => copyText(pixKey.value, t('pixKeys.copied'))}
              />
            )}
            <DeleteKeyButton pixKey={pixKey} />
          </Row>
        }
      />
      {!pixKey.isConfirmed && (
        <BannerSlot>
          <Banner
            tone="warning"
            title={t('pixKeys.unconfirmed')}
            action={{
              label: t('pixKeys.enterCode'),
              onPress: () => navigation.navigate('PixKeyConfirmation', { pixKey }),
            }}
          />
        </BannerSlot>
      )}
    </>
  );
}
