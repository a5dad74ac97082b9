export { ArScreen as default } from '@/components/ar/ar-screen';
