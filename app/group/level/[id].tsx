export { LevelScreen as default } from '@/components/levels/level-screen';
