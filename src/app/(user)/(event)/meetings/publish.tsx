export { PublishSlotsScreen as default } from '@/components/meetings/PublishSlotsScreen';
