import { useAppScope } from '@/providers/contexts';
import type { DeviceServices } from '@/services/deviceServices';

export function useServices(): DeviceServices {
  return useAppScope().services;
}
