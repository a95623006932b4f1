export { BrowseScreen as default } from '@/components/words/groups/browse-screen';
