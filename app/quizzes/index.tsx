export { PastQuizzesScreen as default } from '@/components/quiz/past-quizzes-screen';
