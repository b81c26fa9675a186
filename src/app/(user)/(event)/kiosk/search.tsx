export { NameSearchScreen as default } from '@/components/kiosk/NameSearchScreen';
