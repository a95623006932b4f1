export { ImportScreen as default } from '@/components/import-export/import-screen';
