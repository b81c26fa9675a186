import { screen } from '@testing-library/react-native';

import { UNAUTHORIZED_CLOSE_CODE } from '../fakeApi/FakeLiveServer';
import {
  advanceTime,
  pressButton,
  pressElement,
  pressSegment,
  pressTab,
  runAndSettle,
  signInAs,
} from '../interactions';
import { TestApp } from '../TestApp';

const RESPONSE_DELAY_MS = 5000;

/** The user has a registration, a schedule with a reminder, a vote and one unsent change. */
async function openConfirmation() {
  const app = new TestApp();
  app.device.notifications.permission = 'granted';
  app.data.addRegistration();
  app.data.addStarredSession();
  app.api.votes.addVote(app.data.addExhibitor().id);
  await app.launchSignedIn();
  await pressButton('Settings');
  app.api.setErrorResponse({ status: 502, body: 'Bad Gateway', requestPattern: /PUT \/settings/ });
  await pressSegment('15 min');
  await pressButton('Delete account');
  return app;
}

function confirmDeletion() {
  return pressButton('Yes, delete my account');
}

async function listStoredData(app: TestApp) {
  const { storage, secureStorage } = app.device;
  return [
    ...(await storage.getAllKeys()),
    ...(await secureStorage.getAllKeys()),
    ...(await app.listReminderTimes()),
  ];
}

test('acceptance check 12: deletion signs the user out, and the next sign-in has no registrations', async () => {
  const app = await openConfirmation();

  await confirmDeletion();
  await signInAs(app.data.user.email);
  await pressElement(screen.getByText('Sydney Dental Expo'));
  await pressTab('Badge');

  expect(screen.getByText('Register for this event')).toBeVisible();
});

test('the Welcome screen reports the deletion', async () => {
  await openConfirmation();

  await confirmDeletion();

  expect(screen.getByText('Your account has been deleted.')).toBeVisible();
});

test('the confirmation says what is removed and what stays with others', async () => {
  await openConfirmation();

  expect(screen.getByText(/^This removes your registrations/)).toBeVisible();
  expect(screen.getByText(/^Details you gave .* stay with them/)).toBeVisible();
});

test('"Keep my account" deletes nothing', async () => {
  const app = await openConfirmation();

  await pressButton('Keep my account');

  expect(app.data.users).toEqual([app.data.user]);
});

test('the confirmation says that deletion needs the network while offline', async () => {
  const app = await openConfirmation();

  await app.setAirplaneMode(true);

  expect(screen.getByText(/Deleting your account needs an internet connection/)).toBeVisible();
});

test('a deletion attempted offline is not sent on reconnect', async () => {
  const app = await openConfirmation();
  await app.setAirplaneMode(true);
  await confirmDeletion();

  await app.setAirplaneMode(false);

  expect(app.data.users).toEqual([app.data.user]);
});

test('a failed deletion shows the error and removes nothing from the phone', async () => {
  const app = await openConfirmation();
  const expectedData = await listStoredData(app);
  app.api.setErrorResponse({ status: 503, body: { code: 'unavailable', message: 'Try again shortly.' } });

  await confirmDeletion();

  expect(screen.getByText('Try again shortly.')).toBeVisible();
  expect(await listStoredData(app)).toEqual(expectedData);
});

test('a token revoked before the request keeps the queue, because the account still exists', async () => {
  const app = await openConfirmation();
  app.data.usersByToken.clear();

  await confirmDeletion();

  expect(await listStoredData(app)).toEqual([expect.stringContaining('/queue/')]);
});

test('a 401 long after an offline attempt keeps the queue, because the account still exists', async () => {
  const app = await openConfirmation();
  await app.setAirplaneMode(true);
  await confirmDeletion();
  await app.setAirplaneMode(false);

  app.data.usersByToken.clear();
  await app.resumeApp();

  expect(await listStoredData(app)).toEqual([expect.stringContaining('/queue/')]);
});

describe('the phone holds no token, cache, queue or reminder', () => {
  test('after deletion', async () => {
    const app = await openConfirmation();

    await confirmDeletion();

    expect(await listStoredData(app)).toEqual([]);
  });

  test.each([
    ['a 401', (app: TestApp) => app.resumeApp()],
    [
      'a WebSocket close',
      (app: TestApp) => runAndSettle(() => app.device.liveServer.closeSockets(UNAUTHORIZED_CLOSE_CODE)),
    ],
  ])('when %s signs the user out before the response arrives', async (_cause, triggerSignOut) => {
    const app = await openConfirmation();
    app.api.setDelay(RESPONSE_DELAY_MS);
    await confirmDeletion();
    app.api.setDelay(0);
    await triggerSignOut(app);
    expect(screen.getByLabelText('Email')).toBeVisible();

    await advanceTime(RESPONSE_DELAY_MS);

    expect(await listStoredData(app)).toEqual([]);
  });

  test('when the response is lost and a later request gets a 401', async () => {
    const app = await openConfirmation();
    app.api.setResponseLoss(true);
    await confirmDeletion();
    app.api.setResponseLoss(false);

    await app.resumeApp();

    expect(await listStoredData(app)).toEqual([]);
  });
});
