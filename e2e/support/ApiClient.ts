import type { components } from '../../src/types/generated/schema';

export type Schemas = components['schemas'];

type ContentItems = {
  sessions: Schemas['Session'];
  speakers: Schemas['Speaker'];
  exhibitors: Schemas['Exhibitor'];
  sponsors: Schemas['Sponsor'];
};

type RegistrationDetails = Omit<Schemas['RegistrationRequest'], 'eventId'>;

const DEFAULT_DETAILS: RegistrationDetails = {
  firstName: 'Priya',
  lastName: 'Raman',
  jobRole: 'dentist',
  company: 'Swan River Dental',
  state: 'WA',
  mobile: '0491 570 156',
};

/** Calls the API directly, to arrange data and to check what the server stored. */
export class ApiClient {
  constructor(
    private readonly serverUrl: string,
    private readonly token?: string,
  ) {}

  /** Returns the JSON body. Rejects when the status is not 2xx. */
  async sendRequest<Result = unknown>(method: string, path: string, body?: object): Promise<Result> {
    const response = await fetch(this.serverUrl + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return (text ? JSON.parse(text) : undefined) as Result;
  }

  async getEvent(slug: string): Promise<Schemas['Event']> {
    const events = await this.sendRequest<Schemas['Event'][]>('GET', '/events');
    const event = events.find((candidate) => candidate.slug === slug);
    if (!event) {
      throw new Error(`No published event has the slug "${slug}".`);
    }
    return event;
  }

  async listContent<Kind extends keyof ContentItems>(
    slug: string,
    kind: Kind,
  ): Promise<ContentItems[Kind][]> {
    const event = await this.getEvent(slug);
    const list = await this.sendRequest<{ items: ContentItems[Kind][] }>(
      'GET',
      `/events/${event.id}/${kind}`,
    );
    return list.items;
  }

  async createRegistration(
    slug: string,
    details?: Partial<RegistrationDetails>,
  ): Promise<Schemas['Registration']> {
    const event = await this.getEvent(slug);
    return this.sendRequest('POST', '/registrations', { eventId: event.id, ...DEFAULT_DETAILS, ...details });
  }
}
