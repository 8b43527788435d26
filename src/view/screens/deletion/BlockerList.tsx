import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import Link from 'lucide-react-native/icons/link';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ListCard,
  ListRow,
  PageTitle,
  useAnnouncement,
  type IconComponent,
} from '../../../design-system';
import { useFormatters } from '../../../hooks/useFormatters';
import type { DeletionBlocker, DeletionBlockerType } from '../../../services/api/schema.generated';

const BLOCKER_ICONS: Record<DeletionBlockerType, IconComponent> = {
  balance: Wallet,
  pending_movement: Clock,
  unsettled_sale: CalendarClock,
  open_charge: Link,
};

/** Each row opens the screen on which its blocker is removed or followed. */
export function BlockerList({ blockers }: { blockers: DeletionBlocker[] }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const navigation = useNavigation();
  useAnnouncement(t('deletion.refused.title'));

  const nextSteps: Record<DeletionBlockerType, () => void> = {
    balance: () => navigation.navigate('TransferMethod'),
    pending_movement: () => navigation.navigate('Tabs', { screen: 'Account' }, { pop: true }),
    unsettled_sale: () => navigation.navigate('Receivables'),
    open_charge: () => navigation.navigate('Tabs', { screen: 'Sales' }, { pop: true }),
  };

  return (
    <>
      <PageTitle
        title={t('deletion.refused.title')}
        description={t('deletion.refused.description')}
      />
      <ListCard>
        {blockers.map(({ type, count, amountCents }) => {
          const values = { count, amount: formatMoney(amountCents) };
          return (
            <ListRow
              key={type}
              icon={BLOCKER_ICONS[type]}
              tone="warning"
              title={t(`deletion.blockers.${type}.title`, values)}
              subtitle={t(`deletion.blockers.${type}.nextStep`, values)}
              hasChevron
              onPress={nextSteps[type]}
            />
          );
        })}
      </ListCard>
    </>
  );
}
