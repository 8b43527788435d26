import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../design-system';
import { createEmptyFilter, isFilterActive } from '../../../hooks/account/statementFilter';
import { useIsOffline } from '../../../hooks/useIsOffline';
import type { StatementFilterProps } from './StatementControls';

const NEXT_ROUTE_BY_VIEW = { statement: 'PixReceive', transfers: 'TransferMethod' } as const;

export function EmptyStatement({ filter, onChange }: StatementFilterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { view } = filter;

  if (!isFilterActive(filter)) {
    return (
      <EmptyState
        isBelowContent
        title={t(`account.empty.${view}.title`)}
        message={t(`account.empty.${view}.message`)}
        action={{
          label: t(`account.empty.${view}.action`),
          isDisabled: isOffline,
          onPress: () => navigation.navigate(NEXT_ROUTE_BY_VIEW[view]),
        }}
      />
    );
  }
  return (
    <EmptyState
      isBelowContent
      illustration="noMatch"
      title={t('account.noMatch.title')}
      message={t('account.noMatch.message')}
      action={{
        label: t('account.noMatch.action'),
        variant: 'outline',
        onPress: () => onChange(createEmptyFilter(view)),
      }}
    />
  );
}
