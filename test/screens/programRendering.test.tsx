import * as agendaCardModule from '@/components/program/AgendaCard';
import * as iconButtonModule from '@/components/ui/IconButton';

import { pressButton } from '../interactions';
import { TestApp } from '../TestApp';

test('starring a session re-renders only its own star', async () => {
  const renderCard = jest.spyOn(agendaCardModule, 'AgendaCard');
  const renderButton = jest.spyOn(iconButtonModule, 'IconButton');
  const app = new TestApp();
  for (const title of ['First', 'Second', 'Third']) app.data.addSession({ title });
  await app.launchSignedIn('/program');
  jest.clearAllMocks();

  await pressButton('Add Second to My Schedule');

  expect(renderCard).not.toHaveBeenCalled();
  expect(new Set(renderButton.mock.calls.map(([{ label }]) => label))).toEqual(
    new Set(['Remove Second from My Schedule']),
  );
});
