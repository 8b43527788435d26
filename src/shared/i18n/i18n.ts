// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './locales/en';
import * as pt from './locales/pt';
import type { Translation } from './Translation';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

interface Catalog {
  [key: string]: string | Catalog;
}

/**
 * CLDR's Portuguese rules put 0 in `one` ("0 venda") and whole millions in `many`. Brazilian usage
 * takes the ordinary plural for both, so each `_other` text is also their default.
 */
function addPortuguesePluralForms(catalog: Catalog): Catalog {
  const result: Catalog = {};
  for (const [key, value] of Object.entries(catalog)) {
    result[key] = typeof value === 'string' ? value : addPortuguesePluralForms(value);
    if (key.endsWith('_other')) {
      result[key.replace(/_other$/, '_zero')] ??= value;
      result[key.replace(/_other$/, '_many')] ??= value;
    }
  }
  return result;
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: {
    en: { translation: en },
    pt: { translation: addPortuguesePluralForms(pt satisfies Translation<typeof en>) },
  },
  // React Native draws text as it is; HTML escaping would corrupt names such as D'Ávila.
  interpolation: { escapeValue: false },
});
