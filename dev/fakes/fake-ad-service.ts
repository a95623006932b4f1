import type { AdService } from '@/services/ads/ad-service';

export function createFakeAdService(): AdService {
  return { load: async () => 'completed', show: async () => 'completed' };
}
