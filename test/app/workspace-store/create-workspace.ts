import { randomUUID } from 'node:crypto';
import { getConnectPromptStore } from '../../../src/stores/connect-prompt-store';
import { getWorkspaceStore } from '../../../src/stores/workspace-store';
import { buildConnection } from '../../fakes/build-connection';
import { FakeDbDriver } from '../../fakes/fake-db-driver';
import { FakeKeyValueStorage } from '../../fakes/fake-key-value-storage';
import { FakeNetworkStatus } from '../../fakes/fake-network-status';
import { FAKE_HOST_KEY, FakeTunnel } from '../../fakes/fake-tunnel';

export const TRUSTED_SSH = {
  hostKey: { ...FAKE_HOST_KEY, trustedAt: '2027-01-03T09:00:00.000Z' },
};
export const CODE_CHALLENGE = {
  instructions: '',
  prompts: [{ text: 'Verification code:', isSecret: true }],
};

/** Requires fake timers. */
export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

/** Creates a workspace store over fakes. Reusing `keyValueStorage` simulates a relaunch. */
export function createWorkspace(keyValueStorage = new FakeKeyValueStorage()) {
  const services = {
    createId: randomUUID,
    dbDriver: new FakeDbDriver(),
    tunnel: new FakeTunnel(),
    networkStatus: new FakeNetworkStatus(),
    keyValueStorage,
  };
  const store = getWorkspaceStore(services);
  const onTrustChange = jest.fn();
  const statuses = [];
  store.subscribe((state, previous) => {
    if (state.status !== previous.status) {
      statuses.push(state.status);
    }
  });

  return {
    ...services,
    store,
    statuses,
    onTrustChange,
    getState: store.getState,
    getPrompt: () => getConnectPromptStore(services).getState().pendingPrompt,
    /** Resolves when the workspace has settled or is waiting for a prompt. */
    async openConnection(overrides) {
      store
        .getState()
        .openConnection(buildConnection(overrides), onTrustChange);
      await flushPromises();
    },
  };
}
