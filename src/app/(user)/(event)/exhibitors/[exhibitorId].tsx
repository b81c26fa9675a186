export { ExhibitorDetailScreen as default } from '@/components/exhibitors/ExhibitorDetailScreen';
