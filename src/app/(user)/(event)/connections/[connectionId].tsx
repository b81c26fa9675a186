export { ConnectionDetailScreen as default } from '@/components/connections/ConnectionDetailScreen';
