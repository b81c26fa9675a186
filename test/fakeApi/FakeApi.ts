import { FakeData } from './FakeData';
import { FakeNetwork } from './FakeNetwork';
import { FakeRouter } from './FakeRouter';
import { addAccountRoutes } from './routes/account';
import { addAuthRoutes } from './routes/auth';
import { addCheckInRoutes } from './routes/checkIns';
import { addConnectionRoutes } from './routes/connections';
import { addContentRoutes } from './routes/content';
import { addCpdRoutes } from './routes/cpd';
import { addMeetingRoutes } from './routes/meetings';
import { addPreferredRoutes } from './routes/preferred';
import { addRegistrationRoutes } from './routes/registrations';
import { addScheduleRoutes } from './routes/schedule';
import { addSettingsRoutes } from './routes/settings';
import { addSyncRoutes } from './routes/sync';
import { addVoteRoutes } from './routes/votes';

/** An in-memory fake of the server. A route module that has rows of its own returns them. */
export class FakeApi extends FakeNetwork {
  readonly settings = addSettingsRoutes(this.router);
  readonly preferred = addPreferredRoutes(this.router, this.data);
  readonly votes = addVoteRoutes(this.router, this.data);
  readonly checkIns = addCheckInRoutes(this.router, this.data);
  readonly connections = addConnectionRoutes(this.router, this.data);
  readonly meetings = addMeetingRoutes(this.router, this.data);
  readonly cpd = addCpdRoutes(this.router, this.data);
  readonly sync = addSyncRoutes(this.router, this.data);

  constructor() {
    super(new FakeData(), new FakeRouter());
    addAccountRoutes(this.router, this.data);
    addAuthRoutes(this.router, this.data);
    addContentRoutes(this.router, this.data);
    addRegistrationRoutes(this.router, this.data);
    addScheduleRoutes(this.router, this.data);
  }
}
