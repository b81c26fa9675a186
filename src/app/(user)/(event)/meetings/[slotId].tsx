export { MeetingDetailScreen as default } from '@/components/meetings/MeetingDetailScreen';
