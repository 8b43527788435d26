import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ListCard,
  ListRow,
  ListSkeleton,
  Note,
  Screen,
  SectionLabel,
} from '../../../design-system';
import { useSessions } from '../../../hooks/security/useSessions';
import { useFormatters } from '../../../hooks/useFormatters';
import { useScreenRefresh } from '../../../hooks/useScreenRefresh';
import type { Session } from '../../../services/api/schema.generated';
import { QueryError } from '../../elements/QueryError';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { StaleDataBanner } from '../../elements/StaleDataBanner';
import { RevokeSessionSheet } from './RevokeSessionSheet';

function SessionRow({
  session,
  onPress,
}: {
  session: Session;
  onPress?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatters();
  const lastActivity = t('security.devices.lastActive', {
    time: formatRelativeDateTime(session.lastActiveAt),
  });
  return (
    <ListRow
      icon={Smartphone}
      tone={session.isCurrent ? 'success' : 'accent'}
      title={session.deviceName || t('security.devices.unnamed')}
      subtitle={session.isCurrent ? t('security.devices.activeNow') : lastActivity}
      hasChevron={!session.isCurrent}
      onPress={onPress}
    />
  );
}

function SessionSections({ sessions }: { sessions: Session[] }): ReactElement {
  const { t } = useTranslation();
  const [selectedSession, setSelectedSession] = useState<Session | null>(null);
  const currentSession = sessions.find(session => session.isCurrent);
  const otherSessions = sessions.filter(session => !session.isCurrent);

  return (
    <>
      <SectionLabel label={t('security.devices.current')} />
      <ListCard>{currentSession && <SessionRow session={currentSession} />}</ListCard>
      <SectionLabel label={t('security.devices.others')} />
      <ListCard>
        {otherSessions.map(session => (
          <SessionRow
            key={session.id}
            session={session}
            onPress={() => setSelectedSession(session)}
          />
        ))}
        {otherSessions.length === 0 && (
          <ListRow
            icon={ShieldCheck}
            title={t('security.devices.noOthers.title')}
            subtitle={t('security.devices.noOthers.message')}
          />
        )}
      </ListCard>
      {otherSessions.length > 0 && <Note icon={ShieldAlert}>{t('security.devices.advice')}</Note>}
      {selectedSession && (
        <RevokeSessionSheet session={selectedSession} onClose={() => setSelectedSession(null)} />
      )}
    </>
  );
}

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useSessions();
  const refresh = useScreenRefresh([query]);
  return (
    <Screen
      isCentered={query.isLoadingError}
      header={<ScreenHeader title={t('security.devices.title')} />}
      banner={<StaleDataBanner refresh={refresh} />}
      onRefresh={refresh.refetchQueries}
    >
      {query.isPending && <ListSkeleton label={t('common.loading')} rowCount={3} />}
      {query.isLoadingError && <QueryError error={query.error} onRetry={refresh.refetchQueries} />}
      {query.data && <SessionSections sessions={query.data.items} />}
    </Screen>
  );
}
