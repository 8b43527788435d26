import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Note, Screen } from '../../../design-system';
import { useCardMachines } from '../../../hooks/cardMachines/useCardMachines';
import { OfflineBanner } from '../../elements/OfflineBanner';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { CardMachineList } from './CardMachineList';
import { PairMachineButton } from './PairMachineButton';

export function CardMachinesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: machines, isLoadingError, refetch } = useCardMachines();

  return (
    <Screen
      width="form"
      header={<ScreenHeader title={t('cardMachine.title')} />}
      banner={<OfflineBanner />}
      footer={machines && <PairMachineButton />}
      isCentered={isLoadingError || machines?.length === 0}
      onRefresh={refetch}
    >
      <CardMachineList onSelect={machine => navigation.navigate('CardMachine', { machine })} />
      {machines?.length ? <Note icon={Info}>{t('cardMachine.salesNote')}</Note> : null}
    </Screen>
  );
}
