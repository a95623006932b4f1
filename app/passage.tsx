export { PassageScreen as default } from '@/components/dictionary/passage-screen';
