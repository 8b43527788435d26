import type { ReactElement } from 'react';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useAnnouncement } from '../behavior/useAnnouncement';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  message: string;
  retryLabel: string;
  onRetry: () => void;
  isOffline?: boolean;
}

export function ErrorState({
  title,
  message,
  retryLabel,
  onRetry,
  isOffline = false,
}: ErrorStateProps): ReactElement {
  useAnnouncement(title);

  return (
    <EmptyState
      illustration={isOffline ? 'offline' : 'error'}
      title={title}
      message={message}
      action={{ label: retryLabel, icon: RotateCw, variant: 'outline', onPress: onRetry }}
    />
  );
}
