export { BookMeetingScreen as default } from '@/components/meetings/BookMeetingScreen';
