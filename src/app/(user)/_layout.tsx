export { UserLayout as default } from '@/components/shell/UserLayout';

// A screen opened by a link has the event below it, and so a back button.
export const unstable_settings = { anchor: '(event)' };
