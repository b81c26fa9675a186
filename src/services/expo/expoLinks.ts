import * as Linking from 'expo-linking';

import type { LinkService } from '../linkService';

function parseLinkPath(url: string | null): string | null {
  const path = url?.match(/^cuspid:\/+([^/].*)$/)?.[1];
  return path ? `/${path}` : null;
}

export const expoLinks: LinkService = {
  getLaunchPath: async () => parseLinkPath(await Linking.getInitialURL()),
  onLinkOpen(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      const path = parseLinkPath(url);
      if (path) listener(path);
    });
    return () => subscription.remove();
  },
};
