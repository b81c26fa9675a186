import { FakeData } from './FakeData';
import { FakeNetwork } from './FakeNetwork';
import { FakeRouter } from './FakeRouter';
import { addAuthRoutes } from './routes/auth';
import { addContentRoutes } from './routes/content';
import { addRegistrationRoutes } from './routes/registrations';
import { addScheduleRoutes } from './routes/schedule';
import { addSettingsRoutes } from './routes/settings';

/** An in-memory fake of the server. A route module that has rows of its own returns them. */
export class FakeApi extends FakeNetwork {
  readonly settings = addSettingsRoutes(this.router);

  constructor() {
    super(new FakeData(), new FakeRouter());
    addAuthRoutes(this.router, this.data);
    addContentRoutes(this.router, this.data);
    addRegistrationRoutes(this.router, this.data);
    addScheduleRoutes(this.router, this.data);
  }
}
