export { ListMembersScreen as default } from '@/components/my-words/list-members-screen';
