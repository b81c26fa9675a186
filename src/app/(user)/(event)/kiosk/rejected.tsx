export { RejectedScansScreen as default } from '@/components/kiosk/RejectedScansScreen';
