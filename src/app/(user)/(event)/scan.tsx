export { ScanScreen as default } from '@/components/connections/ScanScreen';
