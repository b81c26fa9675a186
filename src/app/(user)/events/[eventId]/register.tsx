export { CreateRegistrationScreen as default } from '@/components/registration/RegistrationScreen';
