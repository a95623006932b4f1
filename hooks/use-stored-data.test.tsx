import { act, renderHook } from '@testing-library/react-native';

import { RuntimeContext } from '@/contexts/runtime-context';
import { createTestDevice } from '@/e2e/support/test-device';
import { loadAppRuntime } from '@/stores/app-runtime';

import { useStoredData } from './use-stored-data';

it('stays true when a superseded loadData settles last', async () => {
  const runtime = await loadAppRuntime(createTestDevice());
  let resolveFirstLoad = (): void => undefined;
  const { result, rerender } = renderHook(useStoredData, {
    initialProps: () => new Promise<void>((resolve) => (resolveFirstLoad = resolve)),
    wrapper: ({ children }) => <RuntimeContext value={runtime}>{children}</RuntimeContext>,
  });

  await act(() => Promise.resolve(rerender(() => Promise.resolve())));
  await act(() => Promise.resolve(resolveFirstLoad()));

  expect(result.current).toBe(true);
});
