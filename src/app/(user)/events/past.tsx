export { PastEventsScreen as default } from '@/components/events/PastEventsScreen';
