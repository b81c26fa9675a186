export { EventLayout as default } from '@/components/shell/EventLayout';

// A screen opened by a link or a notification has the tabs below it.
export const unstable_settings = { anchor: '(tabs)' };
