import { InboxScreen } from '../../view/screens/notifications/InboxScreen';

export const notificationScreens = {
  Inbox: InboxScreen,
};
