export { RenameListScreen as default } from '@/components/my-words/list-name-screens';
