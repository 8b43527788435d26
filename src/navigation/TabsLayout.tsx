import type { ReactElement } from 'react';
import { usePrefetchStatement } from '../hooks/account/useStatement';
import { useNotificationPresses } from '../hooks/notifications/useNotificationPresses';
import { useOpenNotification } from '../hooks/notifications/useOpenNotification';
import { useResumePaymentAttempts } from '../hooks/payments/useResumePaymentAttempts';

interface TabsLayoutProps {
  children: ReactElement;
}

/** Mounted for as long as an active merchant is signed in: the place for session-wide hooks. */
function TabsLayout({ children }: TabsLayoutProps): ReactElement {
  useResumePaymentAttempts();
  useNotificationPresses(useOpenNotification());
  usePrefetchStatement();
  return children;
}

export function renderTabsLayout({ children }: TabsLayoutProps): ReactElement {
  return <TabsLayout>{children}</TabsLayout>;
}
