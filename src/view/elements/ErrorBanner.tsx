import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../design-system';
import { getErrorMessage } from '../../shared/i18n/getErrorMessage';

/** Says why an action failed. It draws nothing while `error` is null. */
export function ErrorBanner({ error }: { error: Error | null }): ReactElement | null {
  const { t } = useTranslation();
  return error && <Banner tone="error" icon={CircleAlert} title={getErrorMessage(error, t)} />;
}
