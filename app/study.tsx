export { StudyScreen as default } from '@/components/plan/study-screen';
