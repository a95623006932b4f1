export { WordGroupScreen as default } from '@/components/words/groups/word-group-screen';
