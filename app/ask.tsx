export { AskScreen as default } from '@/components/assistant/ask-screen';
