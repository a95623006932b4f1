export { SetupScreen as default } from '@/components/onboarding/setup-screen';
