export { WordDetailScreen as default } from '@/components/word-detail/word-detail-screen';
