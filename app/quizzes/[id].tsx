export { QuizSessionScreen as default } from '@/components/quiz-session/quiz-session-screen';
