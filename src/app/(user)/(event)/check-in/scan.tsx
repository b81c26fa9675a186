export { VenueScanScreen as default } from '@/components/checkIn/VenueScanScreen';
