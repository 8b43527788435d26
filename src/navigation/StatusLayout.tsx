import type { ReactElement } from 'react';
import { useNotificationPresses } from '../hooks/notifications/useNotificationPresses';
import { useOpenNotificationWhileInactive } from '../hooks/notifications/useOpenNotificationWhileInactive';

interface StatusLayoutProps {
  children: ReactElement;
}

/** Mounted for as long as a merchant who is not active is signed in. */
function StatusLayout({ children }: StatusLayoutProps): ReactElement {
  useNotificationPresses(useOpenNotificationWhileInactive());
  return children;
}

export function renderStatusLayout({ children }: StatusLayoutProps): ReactElement {
  return <StatusLayout>{children}</StatusLayout>;
}
