export { LevelsScreen as default } from '@/components/plan/levels/levels-screen';
