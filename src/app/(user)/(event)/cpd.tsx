export { CpdScreen as default } from '@/components/cpd/CpdScreen';
