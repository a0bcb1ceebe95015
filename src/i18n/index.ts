import i18n from 'i18next';
import {initReactI18next} from 'react-i18next';
import auth from './en/auth.json';
import common from './en/common.json';
import errors from './en/errors.json';
import library from './en/library.json';
import pro from './en/pro.json';
import settings from './en/settings.json';
import sync from './en/sync.json';
import today from './en/today.json';
import transfer from './en/transfer.json';

const translation = {
  auth,
  common,
  errors,
  library,
  pro,
  settings,
  sync,
  today,
  transfer,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof translation};
  }
}

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: {en: {translation}},
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would be visible.
  interpolation: {escapeValue: false},
});

export {i18n};
