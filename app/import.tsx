export { ImportScreen as default } from '@/components/word-lists/import-screen';
