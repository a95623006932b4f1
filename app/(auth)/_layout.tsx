export { StackLayout as default } from '@/components/shell/stack-layout';
