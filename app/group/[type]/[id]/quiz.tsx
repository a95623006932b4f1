export { GroupQuizSetupScreen as default } from '@/components/quiz/quiz-setup-screen';
