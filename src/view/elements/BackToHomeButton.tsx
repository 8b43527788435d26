import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../design-system';

export function BackToHomeButton({ variant = 'text' }: Pick<ButtonProps, 'variant'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('common.backToHome')}
      variant={variant}
      onPress={() => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })}
    />
  );
}
