export { LeadDetailScreen as default } from '@/components/leads/LeadDetailScreen';
