export { LevelsScreen as default } from '@/components/levels/levels-screen';
