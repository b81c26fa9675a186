import { screen } from '@testing-library/react-native';

import { MS_PER_MINUTE } from '@/constants/time';
import type { Event } from '@/types/api';

import { toSydneyInstant } from '../factories';
import { advanceTime, pressButton, pressRadio, pressSegment, typeText } from '../interactions';
import { TestApp } from '../TestApp';

const CLOSED = { votingClosesAt: toSydneyInstant('08:30') };
const OPENING_SOON = { votingOpensAt: toSydneyInstant('09:01') };
const CLOSING_SOON = { votingClosesAt: toSydneyInstant('09:01') };

function createTestApp(eventOverrides?: Partial<Event>) {
  const app = new TestApp();
  Object.assign(app.data.event, eventOverrides);
  app.data.addExhibitor({ id: 'coral', name: 'Coral', boothSize: 'small' });
  app.data.addExhibitor({ id: 'ironbark', name: 'Ironbark', boothSize: 'small' });
  app.data.addExhibitor({ id: 'acacia', name: 'Acacia', boothSize: 'large' });
  app.data.addExhibitor({ id: 'opal', name: 'Opal', boothSize: 'large' });
  return app;
}

async function launchRegistered(eventOverrides?: Partial<Event>, url = '/voting') {
  const app = createTestApp(eventOverrides);
  app.data.addRegistration();
  await app.launchSignedIn(url);
  return app;
}

async function castVote(name: string) {
  await pressRadio(name);
  await pressButton('Confirm vote');
}

function getBooth(name: string) {
  return screen.getByRole('radio', { name });
}

function getConfirmButton() {
  return screen.getByRole('button', { name: 'Confirm vote' });
}

describe('while voting is open', () => {
  test('acceptance check 5: a second Small vote replaces the first', async () => {
    const app = await launchRegistered();

    await castVote('Coral');
    await castVote('Ironbark');

    expect(app.api.votes.listVotes()).toMatchObject([{ boothSize: 'small', exhibitorId: 'ironbark' }]);
    expect(screen.getByRole('radio', { name: 'Your vote' })).toHaveTextContent(/Ironbark/);
  });

  test('each size has its own vote', async () => {
    await launchRegistered();
    await castVote('Coral');

    await pressSegment('Large');
    await castVote('Opal');

    expect(screen.getByText('2 of 3 votes cast')).toBeVisible();
  });

  test('selecting a booth casts no vote', async () => {
    const app = await launchRegistered();

    await pressRadio('Coral');

    expect(app.api.votes.listVotes()).toEqual([]);
  });

  test('a selection cannot be confirmed from the tab of another size', async () => {
    await launchRegistered();
    await pressRadio('Coral');

    await pressSegment('Large');

    expect(getConfirmButton()).toBeDisabled();
  });

  test('a search narrows the booths', async () => {
    await launchRegistered();

    await typeText('Search booths', 'iron');

    expect(screen.getByRole('radio')).toHaveTextContent(/Ironbark/);
  });

  test('"Vote" on Exhibitor Detail preselects the booth and lists it first', async () => {
    await launchRegistered({}, '/exhibitors/opal');

    await pressButton('Vote');

    expect(getBooth('Opal')).toBeChecked();
    expect(screen.getAllByRole('radio')[0]).toHaveTextContent(/Opal/);
  });

  test('a user with no registration is offered one', async () => {
    await createTestApp().launchSignedIn('/voting');

    expect(screen.getByRole('button', { name: 'Register' })).toBeVisible();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  test('the Home tile tells a user with no registration to register first', async () => {
    await createTestApp().launchSignedIn();

    expect(screen.getByRole('button', { name: /^Booth Voting/ })).toHaveTextContent(/Register first/);
  });

  test('a vote that cannot be stored can be confirmed again', async () => {
    const app = await launchRegistered();
    app.device.storage.isFull = true;

    await castVote('Coral');

    expect(screen.getByText(/^That wasn’t saved/)).toBeOnTheScreen();
    expect(getConfirmButton()).toBeEnabled();
  });
});

describe('offline', () => {
  test('a cast vote is readable after a restart', async () => {
    const app = await launchRegistered();
    await castVote('Coral');
    await app.setAirplaneMode(true);

    await app.restartApp();
    await pressButton('1 of 3 cast');

    expect(getBooth('Coral')).toHaveTextContent(/Your vote/);
  });

  test('a queued vote shows "Not counted until sent"', async () => {
    const app = await launchRegistered();
    await app.setAirplaneMode(true);

    await castVote('Coral');

    expect(getBooth('Coral')).toHaveTextContent(/Not counted until sent/);
    expect(screen.getByText('0 of 3 votes cast')).toBeVisible();
  });

  test('the last queued vote counts after reconnecting', async () => {
    const app = await launchRegistered();
    await app.setAirplaneMode(true);
    await castVote('Coral');
    await castVote('Ironbark');

    await app.setAirplaneMode(false);

    expect(app.api.votes.listVotes()).toMatchObject([{ exhibitorId: 'ironbark' }]);
  });

  test('a change that arrives after closing is rejected, and the earlier vote stays', async () => {
    const app = await launchRegistered(CLOSING_SOON);
    await castVote('Coral');
    await app.setAirplaneMode(true);
    await castVote('Ironbark');
    await advanceTime(MS_PER_MINUTE);

    await app.setAirplaneMode(false);

    expect(screen.getByText('Not saved: Voting closed')).toBeOnTheScreen();
    expect(getBooth('Coral')).toBeChecked();
  });
});

describe('outside the voting window', () => {
  test.each(['Small', 'Medium', 'Large'])(
    'acceptance check 6: after closing, %s shows "Voting closed" and a disabled confirm button',
    async (size) => {
      await launchRegistered(CLOSED, '/voting?exhibitorId=coral');

      await pressSegment(size);

      expect(screen.getByText('Voting closed')).toBeVisible();
      expect(getConfirmButton()).toBeDisabled();
    },
  );

  test('before opening, the opening time shows and booths are disabled', async () => {
    await launchRegistered(OPENING_SOON);

    expect(screen.getByText('Voting opens at 9:01 am')).toBeVisible();
    expect(getBooth('Coral')).toBeDisabled();
  });

  test('voting opens without a reload', async () => {
    await launchRegistered(OPENING_SOON);

    await advanceTime(MS_PER_MINUTE);

    expect(getBooth('Coral')).toBeEnabled();
  });

  test('voting closes without a reload', async () => {
    await launchRegistered(CLOSING_SOON);
    await pressRadio('Coral');

    await advanceTime(MS_PER_MINUTE);

    expect(getConfirmButton()).toBeDisabled();
  });
});

describe('published winners', () => {
  test.each([
    ['Small', 'Joint winners', ['Coral', 'Ironbark']],
    ['Medium', 'There is no winner in this size.', []],
    ['Large', 'Winner', ['Opal']],
  ])('%s shows "%s" to a user with no registration', async (size, heading, expectedNames) => {
    await createTestApp({ ...CLOSED, winningExhibitorIds: ['coral', 'ironbark', 'opal'] }).launchSignedIn();
    await pressButton('See the winners');

    await pressSegment(size);

    const linkedNames = ['Coral', 'Ironbark', 'Acacia', 'Opal'].filter((name) =>
      screen.queryByRole('button', { name }),
    );
    expect(screen.getByText(heading)).toBeVisible();
    expect(linkedNames).toEqual(expectedNames);
  });
});
