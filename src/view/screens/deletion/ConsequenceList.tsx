import Archive from 'lucide-react-native/icons/archive';
import ImageOff from 'lucide-react-native/icons/image-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, PageTitle } from '../../../design-system';

const CONSEQUENCES = {
  account: [
    { name: 'access', icon: LogOut, tone: 'error' },
    { name: 'payments', icon: KeyRound, tone: 'error' },
    { name: 'records', icon: Archive, tone: 'neutral' },
  ],
  application: [
    { name: 'photos', icon: ImageOff, tone: 'error' },
    { name: 'identity', icon: Archive, tone: 'neutral' },
  ],
} as const;

export function ConsequenceList({ subject }: { subject: keyof typeof CONSEQUENCES }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <PageTitle
        title={t('deletion.allowed.title')}
        description={t('deletion.allowed.description')}
      />
      <ListCard>
        {CONSEQUENCES[subject].map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`deletion.consequences.${name}.title`)}
            subtitle={t(`deletion.consequences.${name}.message`)}
          />
        ))}
      </ListCard>
    </>
  );
}
