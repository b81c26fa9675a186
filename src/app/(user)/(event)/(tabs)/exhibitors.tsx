export { ExhibitorsScreen as default } from '@/components/exhibitors/ExhibitorsScreen';
