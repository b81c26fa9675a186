export { SponsorsScreen as default } from '@/components/sponsors/SponsorsScreen';
