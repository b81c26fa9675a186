export { KioskScreen as default } from '@/components/kiosk/KioskScreen';
