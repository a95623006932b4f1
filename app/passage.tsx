export { PassageScreen as default } from '@/components/look-up/passage-screen';
