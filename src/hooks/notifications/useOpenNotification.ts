import { useNavigation } from '@react-navigation/native';
import type { AccountNotification, NotificationType } from '../../services/api/schema.generated';
import { useMarkNotificationsRead } from './useInbox';

export type NotificationTarget = Pick<AccountNotification, 'type' | 'subjectId' | 'sequenceNumber'>;

/** Returns the function that opens a target's subject and marks it as read. Null opens the inbox. */
export function useOpenNotification(): (target: NotificationTarget | null) => void {
  const navigation = useNavigation();
  const markRead = useMarkNotificationsRead();

  function openSubject(type: NotificationType, subjectId: string): void {
    switch (type) {
      case 'sale_paid':
        return navigation.navigate('SaleDetail', { saleId: subjectId });
      case 'sales_settled':
        return navigation.navigate('Settlement', { settlementId: subjectId });
      case 'money_received':
      case 'transfer_failed':
      case 'transfer_reversed':
        return navigation.navigate('MovementReceipt', { movementId: subjectId });
      case 'recovery_requested':
        return navigation.navigate('RecoveryAlert');
      default:
        // The subject of a review result or a block is the account itself.
        return navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
    }
  }

  return target => {
    if (target === null) {
      navigation.navigate('Inbox');
      return;
    }
    const { type, subjectId, sequenceNumber } = target;
    markRead.mutate({ firstSequenceNumber: sequenceNumber, lastSequenceNumber: sequenceNumber });
    openSubject(type, subjectId ?? '');
  };
}
