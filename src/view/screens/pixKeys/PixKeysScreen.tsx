import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ListCard,
  ListSkeleton,
  Note,
  PageTitle,
  Screen,
  SectionLabel,
} from '../../../design-system';
import { usePixKeys } from '../../../hooks/pix/usePixKeys';
import { OfflineBanner } from '../../elements/OfflineBanner';
import { PlaceholderScreen } from '../../elements/PlaceholderScreen';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { NewPixKeyOptions } from './NewPixKeyOptions';
import { PixKeyRow } from './PixKeyRow';

export function PixKeysScreen(): ReactElement {
  const { t } = useTranslation();
  const query = usePixKeys();
  const keyList = query.data;
  const header = <ScreenHeader title={t('pixKeys.title')} />;

  if (!keyList) {
    return (
      <PlaceholderScreen header={header} query={query}>
        <ListSkeleton label={t('common.loading')} rowCount={4} />
      </PlaceholderScreen>
    );
  }

  const { items: pixKeys, maxKeyCount } = keyList;
  return (
    <Screen
      width="form"
      banner={<OfflineBanner updatedAt={query.dataUpdatedAt} />}
      header={header}
      onRefresh={query.refetch}
    >
      {pixKeys.length === 0 ? (
        <PageTitle title={t('pixKeys.emptyTitle')} description={t('pixKeys.emptyMessage')} />
      ) : (
        <>
          <SectionLabel
            label={t('pixKeys.registered')}
            trailing={t('pixKeys.keyCount', { keyCount: pixKeys.length, maxKeyCount })}
          />
          <ListCard>
            {pixKeys.map(pixKey => (
              <PixKeyRow key={pixKey.id} pixKey={pixKey} />
            ))}
          </ListCard>
        </>
      )}
      {pixKeys.length < maxKeyCount ? (
        <NewPixKeyOptions pixKeys={pixKeys} />
      ) : (
        <Note align="center">{t('errors.pix_key_limit_reached')}</Note>
      )}
    </Screen>
  );
}
