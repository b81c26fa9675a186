export { SessionDetailScreen as default } from '@/components/program/SessionDetailScreen';
