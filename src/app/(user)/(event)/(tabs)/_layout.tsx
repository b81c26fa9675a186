export { EventTabs as default } from '@/components/shell/EventTabs';
