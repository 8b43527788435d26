import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  ListCard,
  ListRow,
  ListSkeleton,
  Note,
  SectionLabel,
  Spinner,
} from '../../../design-system';
import { useLookup } from '../../../hooks/outgoing/useLookup';
import { lookUpKnownPixKey, useStartPix } from '../../../hooks/pix/usePixLookup';
import { useRecentPixRecipients } from '../../../hooks/pix/useRecentPixRecipients';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { formatPixKey } from '../../../shared/formatting/identifiers';

export function RecentPixRecipients(): ReactElement {
  const { t } = useTranslation();
  const { data: recipients, isPending, refetch } = useRecentPixRecipients();
  const keyLookup = useLookup(lookUpKnownPixKey, useStartPix());
  const isOffline = useIsOffline();

  if (isPending) {
    return <ListSkeleton label={t('common.loading')} rowCount={3} />;
  }
  if (!recipients) {
    return (
      <Banner
        tone="neutral"
        title={t('pix.recentsFailed')}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    );
  }
  if (recipients.length === 0) {
    return (
      <Note icon={ShieldCheck} align="center">
        {t('pix.confirmationNote')}
      </Note>
    );
  }
  return (
    <>
      <SectionLabel label={t('pix.recents')} />
      {keyLookup.errorMessage ? (
        <Banner tone="error" icon={CircleAlert} title={keyLookup.errorMessage} />
      ) : null}
      <ListCard>
        {recipients.map(({ pixKey, recipient }) => {
          const isLoading = keyLookup.isPending && keyLookup.input?.value === pixKey.value;
          return (
            <ListRow
              key={pixKey.value}
              icon={User}
              title={recipient.name}
              subtitle={
                pixKey.type === 'random'
                  ? (recipient.bankName ?? t('pix.keyTypes.random'))
                  : formatPixKey(pixKey)
              }
              numberOfLines={1}
              trailing={isLoading && <Spinner label={t('common.loading')} />}
              hasChevron={!isLoading}
              isDisabled={isOffline}
              onPress={() => keyLookup.run(pixKey)}
            />
          );
        })}
      </ListCard>
    </>
  );
}
