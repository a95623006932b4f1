export { WordListScreen as default } from '@/components/words/list/word-list-screen';
