import { useTranslation } from 'react-i18next';
import { formatPixKey } from '../../shared/formatting/identifiers';
import type { OutgoingTarget } from './outgoingPayment';

/** What the shared screens show for one type of payment. */
export interface OutgoingDetails {
  title: string;
  reviewTitle: string;
  /** Shown on the review screen, under the recipient. */
  reviewRows: { label: string; value: string }[];
  /** Something to know before the PIN, such as a later execution date. */
  notice?: { title: string; message: string };
  acceptsDescription: boolean;
}

export function useOutgoingDetails(target: OutgoingTarget): OutgoingDetails {
  const { t } = useTranslation();
  switch (target.type) {
    case 'pix':
      return {
        title: t('pix.title'),
        reviewTitle: t('pix.reviewTitle'),
        reviewRows: [
          { label: t('pix.key'), value: formatPixKey(target.pixKey) },
          { label: t('outgoing.when'), value: t('outgoing.now') },
        ],
        acceptsDescription: true,
      };
  }
}
