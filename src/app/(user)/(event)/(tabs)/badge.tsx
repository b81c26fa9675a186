export { BadgeScreen as default } from '@/components/badge/BadgeScreen';
