import { act, fireEvent, screen } from '@testing-library/react-native';

import { SIGN_IN_CODE } from './fakeApi/routes/auth';

/** Long enough for promises, zero-delay timers and the renders that they cause. */
const SETTLE_STEP_MS = 20;
const SETTLE_STEP_COUNT = 3;

export async function settleApp() {
  // React applies updates when each `act` ends, and an update can start more asynchronous work.
  for (let step = 0; step < SETTLE_STEP_COUNT; step += 1)
    await act(() => jest.advanceTimersByTimeAsync(SETTLE_STEP_MS));
}

/** Runs `action`, which changes something outside React, and waits for the app to react to it. */
export async function runAndSettle(action: () => unknown) {
  await act(async () => void (await action()));
  await settleApp();
}

export function advanceTime(durationMs: number) {
  return runAndSettle(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressElement(element: Parameters<typeof fireEvent.press>[0]) {
  fireEvent.press(element);
  await settleApp();
}

export function pressButton(name: string | RegExp) {
  return pressElement(screen.getByRole('button', { name }));
}

/** Presses a segment of a `SegmentedControl`. */
export function pressSegment(name: string | RegExp) {
  return pressElement(screen.getByRole('tab', { name }));
}

export function pressRadio(name: string | RegExp) {
  return pressElement(screen.getByRole('radio', { name }));
}

/** Presses an item of the tab bar. */
export function pressTab(title: string) {
  return pressElement(screen.getByTestId(`tab-${title}`));
}

/** Presses the action that a swipe reveals. */
export function pressSwipeAction(label: string) {
  return pressElement(screen.getByText(label, { includeHiddenElements: true }));
}

export async function selectFieldOption(fieldLabel: string, optionLabel: string) {
  await pressButton(fieldLabel);
  await pressRadio(optionLabel);
}

/** Returns the visible texts that match `pattern`, in screen order. */
export function listTexts(pattern: RegExp) {
  return screen.queryAllByText(pattern).map(({ props }) => props.children);
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleApp();
}

export async function requestCode(email: string) {
  await typeText('Email', email);
  await pressButton('Email me a code');
}

export async function signInAs(email: string) {
  await requestCode(email);
  await typeText('Six-digit code', SIGN_IN_CODE);
}

export async function signOut() {
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
}
