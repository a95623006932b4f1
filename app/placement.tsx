export { PlacementScreen as default } from '@/components/plan/placement-screen';
