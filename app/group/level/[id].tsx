export { LevelScreen as default } from '@/components/plan/levels/level-screen';
