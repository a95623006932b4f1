export { QuizScreen as default } from '@/components/quiz/quiz-screen';
