import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from '../../assets/locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

// Hermes has no Intl.PluralRules. i18next then picks `_one` for 1 and `_other` for the rest, which
// is right for English counts but not for ordinals: those come from `formatOrdinal`.
void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: { ...en } } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

export const i18n = i18next;
