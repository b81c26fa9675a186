import { screen } from '@testing-library/react-native';

import { createTimeRange } from '../factories';
import { advanceTime, listTexts, pressButton, pressRadio, pressSegment, typeText } from '../interactions';
import { TestApp } from '../TestApp';

const SEARCH_LABEL = 'Search the program';

async function openProgram() {
  const app = new TestApp();
  const speaker = app.data.addSpeaker({ name: 'Dr Hanh Nguyễn' });
  app.data.addSession({ title: 'Composites', capacity: 120 });
  app.data.addSession({
    title: 'Buying a practice',
    stream: 'Business',
    ...createTimeRange('10:30', '11:30'),
  });
  app.data.addSession({
    title: 'Infection control',
    speakerIds: [speaker.id],
    ...createTimeRange('09:00', '10:00', '2027-03-19'),
  });
  await app.launchSignedIn('/program');
  return app;
}

function listTitles() {
  return listTexts(/^(Composites|Buying a practice|Infection control)$/);
}

describe('Program', () => {
  test('opens on the sessions of today', async () => {
    await openProgram();

    expect(listTitles()).toEqual(['Composites', 'Buying a practice']);
  });

  test('a row shows the time at the venue, the room and the CPD hours', async () => {
    await openProgram();

    expect(screen.getByRole('button', { name: 'Composites' })).toHaveTextContent(
      '10:00 am11:00 amCompositesTheatre A1 CPD hour',
    );
  });

  test('names the time zone when the phone is in another one', async () => {
    await openProgram();

    expect(screen.getByText('Today · Thu 18 March · Sydney time')).toBeVisible();
  });

  test('selecting a day shows its sessions', async () => {
    await openProgram();

    await pressSegment('Fri 19');

    expect(listTitles()).toEqual(['Infection control']);
  });

  test('the stream filter hides other streams', async () => {
    await openProgram();

    await pressRadio('Business');

    expect(listTitles()).toEqual(['Buying a practice']);
  });

  test('search finds a speaker on another day', async () => {
    await openProgram();

    await typeText(SEARCH_LABEL, 'nguyen');

    expect(listTitles()).toEqual(['Infection control']);
  });

  test('a search with no results can be cleared', async () => {
    await openProgram();
    await typeText(SEARCH_LABEL, 'orthodontics');

    await pressButton('Clear filters');

    expect(listTitles()).toHaveLength(2);
  });

  test('a session becomes "On now" without a reload', async () => {
    const app = new TestApp();
    app.data.addSession(createTimeRange('09:02', '10:00'));
    await app.launchSignedIn('/program');

    await advanceTime(2 * 60_000);

    expect(screen.getByText('On now')).toBeVisible();
  });

  test('is readable after an offline restart, with the time of the last update', async () => {
    const app = await openProgram();
    await app.setAirplaneMode(true);
    await advanceTime(5 * 60_000);

    await app.restartApp('/program');

    expect(listTitles()).toHaveLength(2);
    expect(screen.getByText('You’re offline. Last updated 9:00 am Sydney time')).toBeVisible();
  });

  test('a failed first load can be retried', async () => {
    const app = new TestApp();
    app.data.addSession({ title: 'Composites' });
    app.api.setErrorResponse({ status: 502, body: 'Bad Gateway', requestPattern: /sessions/ });
    await app.launchSignedIn('/program');
    app.api.setErrorResponse(null);

    await pressButton('Try again');

    expect(listTitles()).toEqual(['Composites']);
  });
});

describe('Session Detail', () => {
  test('says that starring reserves no seat', async () => {
    await openProgram();

    await pressButton('Composites');

    expect(screen.getByText(/120 seats.*doesn’t reserve one/)).toBeVisible();
  });

  test('"Add to schedule" stores the star on the server', async () => {
    const app = await openProgram();
    await pressButton('Composites');

    await pressButton('Add to schedule');

    expect(app.data.stars).toMatchObject([{ sessionId: app.data.sessions[0]?.id }]);
  });

  test('names the starred session that it clashes with', async () => {
    await openProgram();
    await pressButton('Add Buying a practice to My Schedule');

    await pressButton('Composites');

    expect(screen.getByText('Clashes with Buying a practice')).toBeVisible();
  });

  test('a deleted session shows that it is no longer in the program', async () => {
    await new TestApp().launchSignedIn('/sessions/deleted');

    expect(screen.getByText('Session not found')).toBeVisible();
  });
});
