export { WordGroupScreen as default } from '@/components/word-groups/word-group-screen';
