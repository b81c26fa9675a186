import { selfCheckInMutation } from './selfCheckInMutation';
import { kioskScanMutation } from '../kiosk/kioskScanMutation';
import type { MutationDefinition } from '../mutationDefinition';

export const CHECK_IN_MUTATIONS: MutationDefinition<unknown>[] = [selfCheckInMutation, kioskScanMutation];
