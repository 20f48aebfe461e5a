import type { Services } from '../../src/services/Services';

import { createEmitter } from '../../src/services/emitter';
import { FakeDateTimePicker, FakeWebView } from './fakeComponents';
import { createFakeNetwork } from './fakeNetwork';
import { createFakePlanService } from './fakePlanService';
import { createFakePushService } from './fakePushService';
import { createFakeTransport } from './fakeTransport';
import { createMemoryStore } from './memoryStore';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** In-memory services, with the controls and records that tests need. */
export function createFakeServices() {
  const sharedTexts: string[] = [];
  const reportedErrors: unknown[] = [];
  const planService = createFakePlanService();
  const services = {
    transport: createFakeTransport(),
    secureStore: createMemoryStore(),
    storage: createMemoryStore(),
    network: createFakeNetwork(),
    links: createEmitter<string>(),
    push: createFakePushService(),
    crashReporter: { reportError: (error) => void reportedErrors.push(error) },
    createPlanService: () => planService,
    shareText: async (text) => void sharedTexts.push(text),
    WebView: FakeWebView,
    DateTimePicker: FakeDateTimePicker,
  } satisfies Services;
  services.network.subscribe(services.transport.setReachable);
  return { ...services, planService, sharedTexts, reportedErrors };
}
