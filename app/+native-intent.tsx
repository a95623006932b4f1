export { resolveIncomingLink as redirectSystemPath } from '@/services/links/incoming-links';
