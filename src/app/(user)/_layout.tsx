export { UserLayout as default } from '@/components/shell/UserLayout';
