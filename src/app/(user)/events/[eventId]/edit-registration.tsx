export { EditRegistrationScreen as default } from '@/components/registration/RegistrationScreen';
