export { NewListScreen as default } from '@/components/my-words/list-name-screens';
