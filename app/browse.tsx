export { BrowseScreen as default } from '@/components/word-groups/browse-screen';
