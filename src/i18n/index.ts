import { createInstance } from 'i18next';

import { auth } from './en/auth';
import { badge } from './en/badge';
import { common } from './en/common';
import { events } from './en/events';
import { home } from './en/home';
import { program } from './en/program';
import { registration } from './en/registration';
import { schedule } from './en/schedule';
import { settings } from './en/settings';

const translation = { auth, badge, common, events, home, program, registration, schedule, settings };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});

export const { t } = i18n;
