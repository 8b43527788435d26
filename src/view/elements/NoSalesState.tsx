import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, type IllustrationName } from '../../design-system';
import { useQuickActions } from '../../hooks/useQuickActions';

interface NoSalesStateProps {
  illustration?: IllustrationName;
  title?: string;
  message?: string;
  isBelowContent?: boolean;
}

export function NoSalesState({
  illustration,
  title,
  message,
  isBelowContent,
}: NoSalesStateProps): ReactElement {
  const { t } = useTranslation();
  const { onPress, isDisabled } = useQuickActions().charge;

  return (
    <EmptyState
      illustration={illustration}
      isBelowContent={isBelowContent}
      title={title ?? t('sales.empty.title')}
      message={message ?? t('sales.empty.message')}
      action={{ label: t('sales.empty.action'), onPress, isDisabled }}
    />
  );
}
