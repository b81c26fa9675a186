export { DoorPickerScreen as default } from '@/components/kiosk/DoorPickerScreen';
