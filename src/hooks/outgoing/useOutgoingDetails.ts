import type { TFunction } from 'i18next';
import Barcode from 'lucide-react-native/icons/barcode';
import Landmark from 'lucide-react-native/icons/landmark';
import Store from 'lucide-react-native/icons/store';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { getBusinessDate } from '../../../domain/isoDate';
import type { IconComponent } from '../../design-system';
import type { BillLookup, TedSchedule } from '../../services/api/schema.generated';
import type { Formatters } from '../../shared/formatting/createFormatters';
import { formatPixKey } from '../../shared/formatting/identifiers';
import { useTedSchedule } from '../ted/useTedSchedule';
import { useFormatters } from '../useFormatters';
import type { BankAccount, OutgoingTarget } from './outgoingPayment';

/** What the shared screens show for one type of payment. */
export interface OutgoingDetails {
  title: string;
  amountLabel: string;
  recipientIcon: IconComponent;
  reviewTitle: string;
  reviewSubtitle: string;
  reviewAmountLabel: string;
  /** Shown on the review screen, under the recipient. A row without a value is omitted. */
  reviewRows: { label: string; value: string | null | undefined }[];
  /** Something to know before the PIN, such as a later execution date. */
  notice?: { title: string; message: string };
  acceptsDescription: boolean;
  /** The payment cannot be confirmed while a detail is loading or has failed to load. */
  isLoading: boolean;
  error: Error | null;
}

type DetailOverrides = Pick<OutgoingDetails, 'title' | 'reviewTitle' | 'reviewRows'> &
  Partial<OutgoingDetails>;

function getTedDetails(
  { branch, accountNumber, accountType }: BankAccount,
  schedule: TedSchedule | undefined,
  t: TFunction,
  { formatDate, formatDateTime }: Formatters,
): DetailOverrides {
  const scheduledFor = schedule?.scheduledFor;
  const executionText = scheduledFor ? formatDateTime(scheduledFor) : t('outgoing.now');
  const date =
    scheduledFor && formatDate(getBusinessDate(new Date(scheduledFor)), 'weekdayDayMonth');
  return {
    title: t('ted.title'),
    recipientIcon: Landmark,
    reviewTitle: t('ted.reviewTitle'),
    reviewRows: [
      { label: t('ted.branch'), value: branch },
      { label: t(`ted.accountTypes.${accountType}`), value: accountNumber },
      { label: t('outgoing.when'), value: schedule && executionText },
    ],
    notice: date
      ? { title: t('ted.scheduledTitle', { date }), message: t('ted.scheduledMessage') }
      : undefined,
  };
}

function getBillDetails(
  { dueDate, faceAmountCents, interestCents, discountCents }: BillLookup,
  t: TFunction,
  { formatDate, formatMoney, formatSignedMoney }: Formatters,
): DetailOverrides {
  const isAdjusted = interestCents > 0 || discountCents > 0;
  return {
    title: t('bills.title'),
    amountLabel: t('bills.amount'),
    recipientIcon: Barcode,
    reviewTitle: t('bills.reviewTitle'),
    reviewSubtitle: t('bills.reviewSubtitle'),
    reviewAmountLabel: t('bills.reviewAmount'),
    reviewRows: [
      { label: t('bills.dueDate'), value: dueDate && formatDate(dueDate, 'long') },
      {
        label: t('bills.faceAmount'),
        value: isAdjusted && faceAmountCents ? formatMoney(faceAmountCents) : null,
      },
      {
        label: t('bills.interest'),
        value: interestCents ? formatSignedMoney(interestCents) : null,
      },
      {
        label: t('bills.discount'),
        value: discountCents ? formatSignedMoney(-discountCents) : null,
      },
      { label: t('outgoing.when'), value: t('outgoing.now') },
    ],
    notice: interestCents
      ? { title: t('bills.overdueTitle'), message: t('bills.overdueMessage') }
      : undefined,
    acceptsDescription: false,
  };
}

export function useOutgoingDetails(target: OutgoingTarget): OutgoingDetails {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const tedSchedule = useTedSchedule(target.type === 'ted');
  const immediateRow = { label: t('outgoing.when'), value: t('outgoing.now') };
  const defaults = {
    amountLabel: t('outgoing.amount'),
    recipientIcon: User,
    reviewSubtitle: t('outgoing.reviewSubtitle'),
    reviewAmountLabel: t('outgoing.reviewAmount'),
    reviewRows: [immediateRow],
    acceptsDescription: true,
    isLoading: false,
    error: null,
  };

  switch (target.type) {
    case 'pix':
      return {
        ...defaults,
        title: t('pix.sendTitle'),
        reviewTitle: t('pix.reviewTitle'),
        reviewRows: [
          { label: t('pix.key'), value: formatPixKey(target.pixKey) },
          { label: t('pix.codeDescription'), value: target.codeDescription },
          immediateRow,
        ],
      };
    case 'pixReturn':
      return {
        ...defaults,
        title: t('pix.return.title'),
        reviewTitle: t('pix.return.title'),
        reviewAmountLabel: t('pix.return.reviewAmount'),
        acceptsDescription: false,
      };
    case 'p2p':
      return {
        ...defaults,
        title: t('p2p.title'),
        recipientIcon: Store,
        reviewTitle: t('p2p.reviewTitle'),
        reviewRows: [{ label: t('p2p.tradeName'), value: target.tradeName }, immediateRow],
      };
    case 'ted':
      return {
        ...defaults,
        ...getTedDetails(target.bankAccount, tedSchedule.data, t, formatters),
        isLoading: tedSchedule.isPending,
        error: tedSchedule.error,
      };
    case 'bill':
      return { ...defaults, ...getBillDetails(target.bill, t, formatters) };
  }
}
