import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../design-system';
import { usePreferences } from '../../hooks/usePreferences';

export function BalanceMaskButton(): ReactElement {
  const { t } = useTranslation();
  const { preferences, updatePreferences } = usePreferences();
  const { isBalanceMasked } = preferences;

  return (
    <IconButton
      icon={isBalanceMasked ? EyeOff : Eye}
      label={t(isBalanceMasked ? 'home.showBalance' : 'home.hideBalance')}
      color="accent"
      onPress={() => updatePreferences({ isBalanceMasked: !isBalanceMasked })}
    />
  );
}
