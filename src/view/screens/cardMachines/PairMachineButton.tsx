import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OnlineButton } from '../../elements/OnlineButton';

export function PairMachineButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <OnlineButton
      label={t('cardMachine.pair.title')}
      icon={Plus}
      onPress={() => navigation.navigate('PairCardMachine')}
    />
  );
}
