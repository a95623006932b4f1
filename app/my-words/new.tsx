export { AddWordScreen as default } from '@/components/my-words/add-word-screen';
