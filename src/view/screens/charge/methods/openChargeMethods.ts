import { useTranslation } from 'react-i18next';
import type { ChargeMethod } from './ChargeMethod';
import { useStartingRateText } from './useStartingRateText';

export const pixMethod: ChargeMethod = {
  id: 'pix',
  section: 'inPerson',
  useSubtitle({ rates }) {
    const { t } = useTranslation();
    const rate = useStartingRateText(rates, 'pix');
    return rate && t('charge.method.settlesAtOnce', { rate });
  },
  getTerms: () => ({ method: 'pix' }),
};

export const linkMethod: ChargeMethod = {
  id: 'link',
  section: 'remote',
  useSubtitle({ settings }) {
    const { t } = useTranslation();
    return t('charge.method.upToInstallments', { count: settings.maxInstallments });
  },
  getTerms: ({ expiresInDays }) => ({ method: 'link', expiresInDays }),
};

export const slipMethod: ChargeMethod = {
  id: 'slip',
  section: 'remote',
  useSubtitle: ({ rates }) => useStartingRateText(rates, 'slip'),
  getNextRoute: quote => ({ name: 'SlipPayer', params: { quote } }),
};
