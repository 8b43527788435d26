import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionLabel, SegmentedControl } from '../../../design-system';
import { usePreferences } from '../../../hooks/usePreferences';
import { getLanguageOfLocale, type Language } from '../../../shared/i18n/language';

const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

// Each language is named in itself, so that a user finds it from the other one.
const LANGUAGE_OPTIONS: { value: Language; label: string }[] = [
  { value: 'pt', label: 'Português' },
  { value: 'en', label: 'English' },
];

export function PreferenceControls(): ReactElement {
  const { t, i18n } = useTranslation();
  const { preferences, updatePreferences } = usePreferences();
  return (
    <>
      <SectionLabel label={t('profile.theme')} />
      <SegmentedControl
        label={t('profile.theme')}
        options={THEME_PREFERENCES.map(value => ({ value, label: t(`profile.themes.${value}`) }))}
        value={preferences.theme}
        onChange={theme => updatePreferences({ theme })}
      />
      <SectionLabel label={t('profile.language')} />
      <SegmentedControl
        label={t('profile.language')}
        options={LANGUAGE_OPTIONS}
        value={getLanguageOfLocale(i18n.language)}
        onChange={language => updatePreferences({ language })}
      />
    </>
  );
}
