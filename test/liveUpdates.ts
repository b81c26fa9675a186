import { advanceTime, runAndSettle } from './interactions';
import { TestApp } from './TestApp';

/** Longer than the random delay between a live or push message and its sync. */
const SYNC_DELAY_MS = 700;

/** Returns an app, not yet launched, whose user has starred "Composites" at 10:00 and allowed notifications. */
export function createAppWithStar() {
  const app = new TestApp();
  app.device.notifications.permission = 'granted';
  return { app, session: app.data.addStarredSession({ title: 'Composites' }) };
}

export async function launchAppWithStar(initialUrl = '/schedule') {
  const { app, session } = createAppWithStar();
  await app.launchSignedIn(initialUrl);
  return { app, session };
}

/** Runs `sendMessages` and waits for the sync that the messages prompt. */
export async function runAndSync(sendMessages: () => void) {
  await runAndSettle(sendMessages);
  await advanceTime(SYNC_DELAY_MS);
}

export function announceContentChange(app: TestApp, event = app.data.event) {
  return runAndSync(() => app.device.liveServer.announceContentChange(event));
}

export function announceUserChange(app: TestApp) {
  return runAndSync(() => app.device.liveServer.sendMessage({ type: 'userChanged' }));
}

/** Returns the paths of the requests that reach the API during `action`. */
export async function recordRequestPaths(app: TestApp, action: () => Promise<unknown>) {
  const requestCount = app.api.requests.length;
  await action();
  return app.api.requests.slice(requestCount).map(({ path }) => path);
}
