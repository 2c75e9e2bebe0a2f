import { createInstance } from 'i18next';
import { en } from '@/assets/locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();
void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Text is drawn as text, never as HTML, and a user's own text is never read as a template.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

/** The first part of a key is its file in assets/locales/en. */
export const t = i18n.t;
