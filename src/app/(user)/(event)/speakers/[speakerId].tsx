export { SpeakerDetailScreen as default } from '@/components/speakers/SpeakerDetailScreen';
