import { useEffect } from 'react';
import { useAppSelector } from '../shared/redux/hooks';
import { useDeviceServices } from './useDeviceServices';

/** Makes system dialogs and pickers follow the theme that is chosen in Profile. */
export function useSyncAppearance(): void {
  const { appearance } = useDeviceServices();
  const theme = useAppSelector(state => state.preferences.theme);

  useEffect(() => {
    appearance.setTheme(theme);
  }, [appearance, theme]);
}
