import { createContext } from 'react';

import type { AppRuntime } from '@/stores/app-runtime';

export const RuntimeContext = createContext<AppRuntime | null>(null);
