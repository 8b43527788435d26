import { useAppDispatch, useAppSelector } from '../shared/redux/hooks';
import { preferencesUpdated, type Preferences } from '../shared/redux/preferencesSlice';

interface PreferenceControls {
  preferences: Preferences;
  updatePreferences(changes: Partial<Preferences>): void;
}

export function usePreferences(): PreferenceControls {
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(state => state.preferences);
  return { preferences, updatePreferences: changes => dispatch(preferencesUpdated(changes)) };
}
