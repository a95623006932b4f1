export { FlashcardsScreen as default } from '@/components/flashcards/flashcards-screen';
