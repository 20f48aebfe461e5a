import { createRuntime } from '../../src/api/runtime';
import { createFakeServices } from '../fakes/fakeServices';
import { buildSession } from './sessionBuilders';

/** Returns a signed-in runtime on fake services, for tests that render nothing. */
export async function createSignedInRuntime(services = createFakeServices(), session = buildSession()) {
  const runtime = createRuntime(services, jest.fn());
  await runtime.auth.signIn(session);
  return { ...runtime, services, transport: services.transport };
}
