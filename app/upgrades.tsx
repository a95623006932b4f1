export { UpgradesScreen as default } from '@/components/upgrades/upgrades-screen';
