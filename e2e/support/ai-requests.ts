import { interceptRoute } from './server-faults';
import type { TestDevice } from './test-device';

/** Returns the list to which the bodies of the device's /ai/ask requests are added. */
export function recordQuestions(device: TestDevice): Record<string, unknown>[] {
  const bodies: Record<string, unknown>[] = [];
  const { server } = device;
  interceptRoute(device, '/ai/ask', (request) => {
    bodies.push(JSON.parse(String(request.data)) as Record<string, unknown>);
    return server(request);
  });
  return bodies;
}
