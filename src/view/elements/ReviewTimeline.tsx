import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, ListCard, ListRow, type IconComponent } from '../../design-system';

interface ReviewTimelineProps {
  isApproved?: boolean;
  sentTitle: string;
  sentSubtitle?: string;
  nextTitle: string;
  nextIcon: IconComponent;
}

/** What was sent, the review in progress, and what follows an approval. */
export function ReviewTimeline({
  isApproved = false,
  sentTitle,
  sentSubtitle,
  nextTitle,
  nextIcon,
}: ReviewTimelineProps): ReactElement {
  const { t } = useTranslation();
  const currentBadge = (
    <Badge tone={isApproved ? 'accent' : 'warning'} label={t('status.timeline.current')} />
  );
  return (
    <ListCard>
      <ListRow icon={Check} tone="success" title={sentTitle} subtitle={sentSubtitle} />
      <ListRow
        icon={isApproved ? Check : Clock}
        tone={isApproved ? 'success' : 'warning'}
        title={t('status.timeline.review')}
        trailing={!isApproved && currentBadge}
      />
      <ListRow
        icon={nextIcon}
        tone={isApproved ? 'accent' : 'neutral'}
        title={nextTitle}
        trailing={isApproved && currentBadge}
      />
    </ListCard>
  );
}
