import { createStore } from 'zustand';
import { openAccountStorage } from '../../src/data/core/accountStorage';
import type { ConnectionState } from '../../src/data/core/connection';
import { createIntroVideoWorkflow } from '../../src/data/introVideo/workflow';
import { createMemoryStorage } from './memoryStorage';
import { createMemoryVideoServices } from './services/createMemoryVideoServices';

/** The intro video workflow of the account `maya`. `restartWorkflow` keeps the device's storage and files. */
export async function createTestVideoWorkflow() {
  let idCount = 0;
  const services = {
    ...createMemoryVideoServices(),
    storage: createMemoryStorage(),
    crashReporter: { reportError: jest.fn() },
    generateId: () => `id-${(idCount += 1)}`,
    getCurrentTime: () => Date.now(),
  };
  const options = {
    uid: 'maya',
    connectionStore: createStore<ConnectionState>(() => ({ isOffline: false, lastSyncedAt: null })),
    notifyCandidate: jest.fn(),
    records: {
      createVideo: jest.fn(),
      saveStatus: jest.fn(),
      publishVideo: jest.fn(),
      removeUnpublishedVideo: jest.fn(),
      removePublishedVideo: jest.fn(),
    },
  };
  const openWorkflow = async () =>
    createIntroVideoWorkflow(services, { ...options, storage: await openAccountStorage(services, options.uid) });
  const workflow = await openWorkflow();

  async function restartWorkflow() {
    workflow.abortAttempt();
    const restartedWorkflow = await openWorkflow();
    await restartedWorkflow.recoverUpload();
    return restartedWorkflow;
  }

  return { ...services, ...options, workflow, restartWorkflow };
}
