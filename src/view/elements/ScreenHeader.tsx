import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../design-system';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  backIcon?: 'back' | 'close';
  /** Defaults to leaving the screen. */
  onBack?: () => void;
}

export function ScreenHeader({
  backIcon = 'back',
  onBack,
  ...headerProps
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Header
      {...headerProps}
      back={{
        label: t(`common.${backIcon}`),
        icon: backIcon === 'close' ? X : undefined,
        onPress: onBack ?? (() => navigation.goBack()),
      }}
    />
  );
}
