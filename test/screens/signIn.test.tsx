import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressButton, requestCode, settleApp, signInAs, typeText } from '../interactions';
import { TestApp } from '../TestApp';

const EMAIL = 'priya@example.com';

async function openCodeEntry() {
  const app = new TestApp();
  await app.launchApp();
  await requestCode(EMAIL);
  return app;
}

function listRequestBodies(app: TestApp, path: string) {
  return app.api.requests.filter((request) => request.path === path).map(({ body }) => body);
}

test('a correct code leads to the Event Picker', async () => {
  await new TestApp().launchApp();

  await signInAs(EMAIL);

  expect(screen.getByRole('button', { name: 'Register for Sydney Dental Expo' })).toBeVisible();
});

test('an invalid email shows an inline error', async () => {
  await new TestApp().launchApp();

  await requestCode('priya@');

  expect(screen.getByText('Enter an email address, like name@example.com')).toBeVisible();
});

test('sign-in without a connection says that it needs one', async () => {
  const app = new TestApp();
  await app.launchApp();
  await app.setAirplaneMode(true);

  await requestCode(EMAIL);

  expect(screen.getByText(/needs an internet connection/)).toBeVisible();
});

test('autofill that emits one change per digit submits the code once', async () => {
  const app = await openCodeEntry();

  for (const text of ['0', '01', '012', '0123', '01234', '012345', '012345'])
    fireEvent.changeText(screen.getByLabelText('Six-digit code'), text);
  await settleApp();

  expect(listRequestBodies(app, '/auth/verify')).toEqual([{ email: EMAIL, code: '012345' }]);
});

test('a pasted code with a space is submitted without it', async () => {
  const app = await openCodeEntry();

  await typeText('Six-digit code', '012 345');

  expect(listRequestBodies(app, '/auth/verify')).toEqual([{ email: EMAIL, code: '012345' }]);
});

test('a wrong code shows the message of the server', async () => {
  await openCodeEntry();

  await typeText('Six-digit code', '999999');

  expect(screen.getByText('That code is not right. Check it and try again.')).toBeVisible();
});

test('an expired code is cleared for the next attempt', async () => {
  const app = await openCodeEntry();
  app.api.setErrorResponse({
    status: 422,
    body: { code: 'code_expired', message: 'That code has expired.' },
  });

  await typeText('Six-digit code', '012345');

  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});

test('resend counts down from 30 seconds', async () => {
  await openCodeEntry();

  await advanceTime(10_000);

  expect(screen.getByText('Send a new code in 20 s')).toBeVisible();
});

test('resend requests a second code after the countdown', async () => {
  const app = await openCodeEntry();
  await advanceTime(30_000);

  await pressButton('Send a new code');

  expect(listRequestBodies(app, '/auth/code')).toHaveLength(2);
});

test('a rate-limited request still allows entry of the earlier code', async () => {
  const app = new TestApp();
  app.api.setErrorResponse({
    status: 429,
    body: { code: 'rate_limited', message: 'We just sent you a code.' },
  });
  await app.launchApp();
  await requestCode(EMAIL);

  await pressButton('I already have a code');

  expect(screen.getByText('Check your email')).toBeVisible();
});

test('a 401 response signs the user out', async () => {
  const app = new TestApp();
  await app.launchSignedIn();
  app.data.usersByToken.clear();

  await app.resumeApp();

  expect(screen.getByText(/You were signed out/)).toBeVisible();
});
