export { QuizSetupScreen as default } from '@/components/quiz/quiz-setup-screen';
