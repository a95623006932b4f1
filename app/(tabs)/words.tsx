export { WordListScreen as default } from '@/components/word-list/word-list-screen';
