import { screen } from '@testing-library/react-native';

import { listTexts, pressButton, pressRadio, pressSegment, pressTab, typeText } from '../interactions';
import { TestApp } from '../TestApp';

const EXHIBITOR_SEARCH = 'Search suppliers or products';

function createTestApp() {
  const app = new TestApp();
  const { data } = app;
  data.addSpeaker({ id: 'mei', name: 'Dr Mei Tanaka', photoUrl: '/images/mei.jpg' });
  data.addSpeaker({ name: 'Prof Zoë Abbott', expertise: ['Implants'] });
  data.addSession({ id: 'layering', title: 'Layering', speakerIds: ['mei'] });
  data.addExhibitor({
    name: 'Coral Ortho Lab',
    boothNumber: 'C21',
    categories: ['Laboratory'],
    products: ['Retainers'],
  });
  data.addExhibitor({
    id: 'acacia',
    name: 'Acacia Imaging',
    boothSize: 'large',
    logoUrl: '/images/acacia.png',
  });
  data.addExhibitor({ name: 'Banksia X-ray', boothNumber: 'B04' });
  data.addSponsor({ id: 'jarrah', name: 'Jarrah Finance', logoUrl: '/images/jarrah.png' });
  data.addSponsor({ id: 'group', name: 'Acacia Group', tier: 'platinum', exhibitorId: 'acacia' });
  return app;
}

async function openScreen(url: string) {
  const app = createTestApp();
  await app.launchSignedIn(url);
  return app;
}

async function openWithPreferred(url: string) {
  const app = createTestApp();
  app.api.preferred.addPreferred('acacia');
  await app.launchSignedIn(url);
  return app;
}

function listExhibitorNames() {
  return listTexts(/^(Acacia Imaging|Banksia X-ray|Coral Ortho Lab)$/);
}

describe('Exhibitors', () => {
  test('lists exhibitors by name, with booth number and size', async () => {
    await openScreen('/');

    await pressTab('Exhibitors');

    expect(listTexts(/^Booth \w\d/)).toEqual(['Booth A12 · Large', 'Booth B04 · Small', 'Booth C21 · Small']);
  });

  test('a product search shows the exhibitor with the matching product', async () => {
    await openScreen('/exhibitors');

    await typeText(EXHIBITOR_SEARCH, 'retain');

    expect(listExhibitorNames()).toEqual(['Coral Ortho Lab']);
    expect(screen.getByText('Retainers')).toBeVisible();
  });

  test('a category filters the list', async () => {
    await openScreen('/exhibitors');

    await pressRadio('Laboratory');

    expect(listExhibitorNames()).toEqual(['Coral Ortho Lab']);
  });

  test('"Clear filters" restores the list after a search with no results', async () => {
    await openScreen('/exhibitors');
    await pressRadio('Laboratory');
    await typeText(EXHIBITOR_SEARCH, 'sensors');

    await pressButton('Clear filters');

    expect(listExhibitorNames()).toHaveLength(3);
  });

  test('the detail shows the description, products, booth and sponsor tier', async () => {
    await openScreen('/exhibitors');

    await pressButton('Acacia Imaging');

    for (const text of [
      'Low-dose 2D and 3D imaging.',
      'Intraoral sensors',
      'Booth A12 · Large',
      'Platinum sponsor',
    ])
      expect(screen.getByText(text)).toBeVisible();
  });

  test('the detail lists the suppliers that share a category', async () => {
    await openScreen('/exhibitors/acacia');

    expect(listExhibitorNames()).toEqual(['Acacia Imaging', 'Banksia X-ray']);
  });
});

describe('Preferred exhibitors', () => {
  test('acceptance check 11: an exhibitor marked preferred is listed in the Preferred tab', async () => {
    await openScreen('/exhibitors');

    await pressButton('Mark preferred: Coral Ortho Lab');
    await pressSegment('Preferred (1)');

    expect(listExhibitorNames()).toEqual(['Coral Ortho Lab']);
  });

  test('the empty Preferred tab says how to add one', async () => {
    await openScreen('/exhibitors');

    await pressSegment('Preferred');

    expect(screen.getByText(/^Tap the heart/)).toBeVisible();
  });

  test('"Mark preferred" on the detail stores the mark on the server', async () => {
    const app = await openScreen('/exhibitors/acacia');

    await pressButton('Mark preferred');

    expect(app.api.preferred.listPreferred()).toMatchObject([{ exhibitorId: 'acacia' }]);
  });

  test('removing a mark deletes it on the server', async () => {
    const app = await openWithPreferred('/exhibitors');

    await pressButton('Remove from preferred: Acacia Imaging');

    expect(app.api.preferred.listPreferred()).toEqual([]);
  });

  test('changes made offline show after a restart', async () => {
    const app = await openWithPreferred('/exhibitors');
    await app.setAirplaneMode(true);
    await pressButton('Mark preferred: Coral Ortho Lab');
    await pressButton('Remove from preferred: Acacia Imaging');

    await app.restartApp('/exhibitors');
    await pressSegment('Preferred (1)');

    expect(listExhibitorNames()).toEqual(['Coral Ortho Lab']);
  });

  test('the Preferred tab offers a retry when the marks failed to load', async () => {
    const app = createTestApp();
    app.api.setErrorResponse({ status: 502, body: 'Bad Gateway', requestPattern: /preferred/ });
    await app.launchSignedIn('/exhibitors');

    await pressSegment('Preferred');

    expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
  });
});

describe('Speakers', () => {
  test('lists speakers under the letter of their family name', async () => {
    await openScreen('/');

    await pressButton('2 speakers');

    expect(listTexts(/^(\w|Dr .*|Prof .*)$/)).toEqual(['A', 'Prof Zoë Abbott', 'T', 'Dr Mei Tanaka']);
  });

  test('a search matches expertise', async () => {
    await openScreen('/speakers');

    await typeText('Search names or expertise', 'implants');

    expect(listTexts(/^(Dr|Prof) /)).toEqual(['Prof Zoë Abbott']);
  });

  test('Session Detail links to the speaker, with bio and expertise', async () => {
    await openScreen('/sessions/layering');

    await pressButton('Dr Mei Tanaka');

    expect(screen.getByText('Mei teaches restorative dentistry.')).toBeVisible();
    expect(screen.getByText('Composites')).toBeVisible();
  });

  test('Speaker Detail links to the session', async () => {
    await openScreen('/speakers/mei');

    await pressButton('Layering');

    expect(screen.getByRole('heading', { name: 'Layering' })).toBeVisible();
  });
});

describe('Sponsors', () => {
  test('groups sponsors by tier, and omits an empty tier', async () => {
    await openScreen('/');

    await pressButton('2 sponsors');

    expect(listTexts(/^(Platinum|Gold|Silver|Acacia Group|Jarrah Finance)$/)).toEqual([
      'Platinum',
      'Acacia Group',
      'Silver',
      'Jarrah Finance',
    ]);
  });

  test('the profile links to the exhibitor', async () => {
    await openScreen('/sponsors');
    await pressButton('Acacia Group');

    await pressButton('View exhibitor');

    expect(screen.getByRole('heading', { name: 'Acacia Imaging' })).toBeVisible();
  });

  test('a sponsor that does not exhibit has a profile with no link', async () => {
    await openScreen('/sponsors/jarrah');

    expect(screen.getByText('Proud to support the business stream.')).toBeVisible();
    expect(screen.queryByText('View exhibitor')).toBeNull();
  });
});

describe.each([
  { url: '/exhibitors', name: 'Coral Ortho Lab', emptyTitle: 'Exhibitors are on their way' },
  { url: '/speakers', name: 'Dr Mei Tanaka', emptyTitle: 'Speakers are on their way' },
  { url: '/sponsors', name: 'Jarrah Finance', emptyTitle: 'No sponsors yet' },
])('$url', ({ url, name, emptyTitle }) => {
  test('is readable offline without having been opened', async () => {
    const app = await openScreen('/');
    await app.setAirplaneMode(true);

    await app.restartApp(url);

    expect(screen.getByText(name)).toBeVisible();
    expect(screen.getByText('You’re offline. Last updated 9:00 am Sydney time')).toBeVisible();
  });

  test('shows the empty state', async () => {
    await new TestApp().launchSignedIn(url);

    expect(screen.getByText(emptyTitle)).toBeVisible();
  });
});

test.each([
  ['/', /1 preferred/],
  ['/program', /Mei Tanaka/],
  ['/sessions/layering', /Mei Tanaka/],
  ['/speakers', /Mei Tanaka/],
  ['/speakers/mei', /Mei Tanaka/],
  ['/exhibitors', /Acacia Imaging|Preferred \(1\)/],
  ['/exhibitors/acacia', /Acacia Imaging/],
  ['/sponsors/group', /View exhibitor/],
])('a speaker and a preferred exhibitor deleted between syncs leave %s', async (url, pattern) => {
  const app = await openWithPreferred(url);
  expect(listTexts(pattern)).not.toEqual([]);
  app.data.speakers = app.data.speakers.filter(({ id }) => id !== 'mei');
  app.data.exhibitors = app.data.exhibitors.filter(({ id }) => id !== 'acacia');

  await app.resumeApp();

  expect(listTexts(pattern)).toEqual([]);
});

describe('Image prefetch', () => {
  test('caches each photo and logo of the event once', async () => {
    const app = await openScreen('/');

    await app.resumeApp();

    expect(app.device.cacheImage.mock.calls.flat().sort()).toEqual([
      'https://api.example.com/images/acacia.png',
      'https://api.example.com/images/jarrah.png',
      'https://api.example.com/images/mei.jpg',
    ]);
  });

  test('retries a failed download on reconnect', async () => {
    const app = createTestApp();
    app.device.cacheImage.mockImplementation(async (url) => !url.endsWith('mei.jpg'));
    await app.launchSignedIn();
    await app.setAirplaneMode(true);
    app.device.cacheImage.mockClear();

    await app.setAirplaneMode(false);

    expect(app.device.cacheImage.mock.calls).toEqual([['https://api.example.com/images/mei.jpg']]);
  });
});
