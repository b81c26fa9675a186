import { createInstance } from 'i18next';

import { account } from './en/account';
import { auth } from './en/auth';
import { badge } from './en/badge';
import { calendar } from './en/calendar';
import { checkIn } from './en/checkIn';
import { common } from './en/common';
import { connections } from './en/connections';
import { cpd } from './en/cpd';
import { events } from './en/events';
import { exhibitors } from './en/exhibitors';
import { home } from './en/home';
import { kiosk } from './en/kiosk';
import { leads } from './en/leads';
import { meetings } from './en/meetings';
import { program } from './en/program';
import { registration } from './en/registration';
import { scanner } from './en/scanner';
import { schedule } from './en/schedule';
import { settings } from './en/settings';
import { speakers } from './en/speakers';
import { sponsors } from './en/sponsors';
import { updates } from './en/updates';
import { voting } from './en/voting';

const translation = {
  account,
  auth,
  badge,
  calendar,
  checkIn,
  common,
  connections,
  cpd,
  events,
  exhibitors,
  home,
  kiosk,
  leads,
  meetings,
  program,
  registration,
  scanner,
  schedule,
  settings,
  speakers,
  sponsors,
  updates,
  voting,
};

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
