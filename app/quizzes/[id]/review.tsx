export { QuizReviewScreen as default } from '@/components/quiz/quiz-review-screen';
