export { SponsorDetailScreen as default } from '@/components/sponsors/SponsorDetailScreen';
