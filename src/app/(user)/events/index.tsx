export { EventPickerScreen as default } from '@/components/events/EventPickerScreen';
