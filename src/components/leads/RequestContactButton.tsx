import type { Exhibitor } from '@/types/api';

export function RequestContactButton(_props: { exhibitor: Exhibitor }): null {
  return null;
}
