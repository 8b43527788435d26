import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../design-system';
import { createEmptyFilter, isFilterActive } from '../../../hooks/account/statementFilter';
import type { StatementFilterProps } from './StatementControls';

export function EmptyStatement({ filter, onChange }: StatementFilterProps): ReactElement {
  const { t } = useTranslation();
  const { view } = filter;

  if (!isFilterActive(filter)) {
    return (
      <EmptyState
        title={t(`account.empty.${view}.title`)}
        message={t(`account.empty.${view}.message`)}
      />
    );
  }
  return (
    <EmptyState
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
