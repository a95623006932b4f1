export { GroupFlashcardsScreen as default } from '@/components/flashcards/group-flashcards-screen';
