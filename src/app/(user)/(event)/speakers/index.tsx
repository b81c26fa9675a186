export { SpeakersScreen as default } from '@/components/speakers/SpeakersScreen';
