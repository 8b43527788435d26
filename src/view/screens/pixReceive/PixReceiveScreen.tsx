import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardSkeleton, ListSkeleton } from '../../../design-system';
import { usePixKeys } from '../../../hooks/pix/usePixKeys';
import { PlaceholderScreen } from '../../elements/PlaceholderScreen';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { MissingKeyView } from './MissingKeyView';
import { ReceiveAmountView } from './ReceiveAmountView';

const KEYPAD_SKELETON_HEIGHT = 360;

export function PixReceiveScreen(): ReactElement {
  const { t } = useTranslation();
  const query = usePixKeys();
  const keyList = query.data;
  const header = <ScreenHeader title={t('pixReceive.title')} />;

  if (!keyList) {
    return (
      <PlaceholderScreen header={header} query={query}>
        <ListSkeleton label={t('common.loading')} rowCount={1} />
        <CardSkeleton label={t('common.loading')} height={KEYPAD_SKELETON_HEIGHT} />
      </PlaceholderScreen>
    );
  }

  const confirmedKeys = keyList.items.filter(pixKey => pixKey.isConfirmed);
  // A code contains its key, and only a random key reveals nothing about its owner.
  const defaultKey = confirmedKeys.find(({ type }) => type === 'random') ?? confirmedKeys[0];
  if (!defaultKey) {
    return <MissingKeyView header={header} />;
  }
  return <ReceiveAmountView header={header} pixKeys={confirmedKeys} defaultKey={defaultKey} />;
}
