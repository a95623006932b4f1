export { EditWordScreen as default } from '@/components/my-words/edit-word-screen';
