import type { StoreApi } from 'zustand/vanilla';

export type NetworkMonitor = StoreApi<{ isOnline: boolean }>;
