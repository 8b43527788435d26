import CreditCard from 'lucide-react-native/icons/credit-card';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Nfc from 'lucide-react-native/icons/nfc';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Spinner, useAnnouncement } from '../../../design-system';
import { CardPrompt } from '../../elements/CardPrompt';
import { ILLUSTRATION_BY_NOTICE, isTapNotice, type TapNotice, type TapState } from './tapNotices';

const PROMPT_ICONS = {
  waiting: Nfc,
  cardRemoved: RotateCcw,
  reading: CreditCard,
  cardRead: Hourglass,
};

function NoticeContent({ notice }: { notice: TapNotice }): ReactElement {
  const { t } = useTranslation();
  const title = t(`tap.notices.${notice}.title`);
  useAnnouncement(title);

  return (
    <EmptyState
      illustration={ILLUSTRATION_BY_NOTICE[notice]}
      title={title}
      message={t(`tap.notices.${notice}.message`)}
    />
  );
}

interface TapContentProps {
  state: TapState;
  amountCents: number;
}

export function TapContent({ state, amountCents }: TapContentProps): ReactElement {
  const { t } = useTranslation();
  if (state === 'checking') {
    return <Spinner label={t('common.loading')} />;
  }
  if (isTapNotice(state)) {
    return <NoticeContent notice={state} />;
  }
  return (
    <CardPrompt
      icon={PROMPT_ICONS[state]}
      amountCents={amountCents}
      title={t(`tap.prompts.${state}.title`)}
      message={t(`tap.prompts.${state}.message`)}
      isWarning={state === 'cardRemoved'}
    />
  );
}
