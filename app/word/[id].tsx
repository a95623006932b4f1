export { WordDetailScreen as default } from '@/components/words/detail/word-detail-screen';
