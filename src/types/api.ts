import type { components } from './generated/schema';

/** Every type of the API. The aliases below are those that several domains use. */
export type Schemas = components['schemas'];

export type AustralianState = Schemas['AustralianState'];
export type BoothSize = Schemas['BoothSize'];
export type City = Schemas['City'];
export type ErrorBody = Schemas['ErrorBody'];
export type Event = Schemas['Event'];
export type Exhibitor = Schemas['Exhibitor'];
export type JobRole = Schemas['JobRole'];
export type Registration = Schemas['Registration'];
export type ScheduleItem = Schemas['ScheduleItem'];
export type Session = Schemas['Session'];
export type Settings = Schemas['Settings'];
export type Speaker = Schemas['Speaker'];
export type Sponsor = Schemas['Sponsor'];
export type StaffRole = Schemas['StaffRole'];
export type Stream = Schemas['Stream'];
export type User = Schemas['User'];

export interface ContentItems {
  sessions: Session;
  speakers: Speaker;
  exhibitors: Exhibitor;
  sponsors: Sponsor;
}

export type ContentKind = keyof ContentItems;

export interface ContentList<Kind extends ContentKind> {
  revision: number;
  items: ContentItems[Kind][];
}
