import type { Schemas } from './api';

export type Connection = Schemas['Connection'];
export type Lead = Schemas['Lead'];
export type LeadRating = Schemas['LeadRating'];

/** The details that a badge shares. */
export type Person = Pick<Connection, 'name' | 'company' | 'jobRole' | 'email'>;

export interface CachedConnection extends Connection {
  /** The badges scanned on this phone that resolved to the connection. They identify a repeat scan offline. */
  badgeHashes: string[];
}
