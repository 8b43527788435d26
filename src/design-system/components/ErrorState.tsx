import type { ReactElement } from 'react';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useAnnouncement } from '../behavior/useAnnouncement';
import { EmptyState } from './EmptyState';
import { StateCard } from './StateCard';

interface ErrorStateProps {
  title: string;
  message: string;
  retryLabel: string;
  onRetry: () => void;
  isOffline?: boolean;
  /** For an error below other content, whose retry must stay in view. */
  isCard?: boolean;
}

export function ErrorState({
  title,
  message,
  retryLabel,
  onRetry,
  isOffline = false,
  isCard = false,
}: ErrorStateProps): ReactElement {
  const Layout = isCard ? StateCard : EmptyState;
  useAnnouncement(title);

  return (
    <Layout
      illustration={isOffline ? 'offline' : 'error'}
      title={title}
      message={message}
      action={{ label: retryLabel, icon: RotateCw, variant: 'outline', onPress: onRetry }}
    />
  );
}
