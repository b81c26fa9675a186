import { screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppProvider } from '@/providers/AppProvider';
import { loadSelectedEventStore } from '@/stores/selectedEventStore';
import { saveCredentials } from '@/sync/auth/credentials';

import { toSydneyInstant } from './factories';
import { FakeDevice } from './fakes/FakeDevice';
import { runAndSettle, settleApp } from './interactions';

/** The real routes, hooks, queue and axios client, on a fake phone with fake timers. */
export class TestApp {
  readonly device = new FakeDevice();
  readonly api = this.device.api;
  readonly data = this.api.data;

  /** The default time is 9:00 am in Sydney on the first day of `data.event`. */
  constructor({ now = toSydneyInstant('09:00') } = {}) {
    jest.useFakeTimers({ now: new Date(now) });
  }

  /** Launches as `data.user`, with `data.event` selected. */
  async launchSignedIn(initialUrl = '/') {
    const { user, event } = this.data;
    await saveCredentials(this.device.secureStorage, { token: this.data.createToken(user), userId: user.id });
    (await loadSelectedEventStore(this.device, user.id)).setState({ eventId: event.id });
    await this.launchApp(initialUrl);
  }

  /** Launches with whatever the phone has stored. */
  async launchApp(initialUrl = '/') {
    renderRouter('src/app', {
      initialUrl,
      wrapper: ({ children }) => <AppProvider services={this.device}>{children}</AppProvider>,
    });
    await settleApp();
    await settleApp();
  }

  async restartApp(initialUrl = '/') {
    screen.unmount();
    await this.launchApp(initialUrl);
  }

  setAirplaneMode(isEnabled: boolean) {
    return runAndSettle(() => this.device.setAirplaneMode(isEnabled));
  }

  setForeground(isForeground: boolean) {
    return runAndSettle(() => this.device.setForeground(isForeground));
  }

  /** Moves the app to the background and back, which makes it sync. */
  async resumeApp() {
    await this.setForeground(false);
    await this.setForeground(true);
  }

  async listReminderTimes() {
    const reminders = await this.device.notifications.listReminders();
    return reminders.map(({ triggersAt }) => new Date(triggersAt).toISOString()).sort();
  }
}
