import { contactMutation } from './contactMutation';
import { contactRequestMutation } from '../leads/contactRequests';
import type { MutationDefinition } from '../mutationDefinition';

export const CONNECTION_MUTATIONS: MutationDefinition<unknown>[] = [contactMutation, contactRequestMutation];
