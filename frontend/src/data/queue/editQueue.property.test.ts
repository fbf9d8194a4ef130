import fc from 'fast-check';
import isEqual from 'fast-deep-equal';
import { setImmediate as waitForMicrotasks } from 'node:timers/promises';
import { createMemoryStorage } from '../../../tests/support/memoryStorage';
import { openTestQueue } from '../../../tests/support/openTestQueue';
import { applyWrite } from './applyWrite';

const SEQUENCE_COUNT = Number(process.env.QUEUE_SEQUENCE_COUNT ?? 100);

const stepArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.record({ writeType: fc.constantFrom('create', 'merge'), isValid: fc.boolean() }) },
  { weight: 4, arbitrary: fc.constantFrom('answer', 'lose-request', 'lose-acknowledgement') },
  { weight: 1, arbitrary: fc.constant('restart') },
);

/** Holds each request until the test settles it. Like the rules, it refuses a replayed create. */
function createModelServer() {
  const documents = new Map();
  const changeLog = [];
  let request = null;

  function commitWrite(write) {
    const document = documents.get(write.path) ?? null;
    if (!write.fields.isValid || (write.type === 'create' && document)) return 'refused';
    documents.set(write.path, applyWrite(document, write, 0));
    if (!isEqual(documents.get(write.path), document)) changeLog.push(write.fields.stepIndex);
    return 'accepted';
  }

  return {
    changeLog,
    commitWrites: ([write]) => new Promise((resolve, reject) => (request = { write, resolve, reject })),
    readDocument: async (path) => documents.get(path) ?? null,
    settleRequest(step) {
      if (!request) return;
      const outcome = step === 'lose-request' ? null : commitWrite(request.write);
      if (step === 'answer') request.resolve(outcome);
      else request.reject(new Error('unavailable'));
      request = null;
    },
  };
}

// All merges change one field of one document, so a late replay shows in the change log.
function buildEdit({ writeType, isValid }, stepIndex) {
  const path = writeType === 'create' ? `applications/${stepIndex}` : 'profiles/maya';
  return {
    writes: [{ type: writeType, path, fields: { stepIndex, isValid } }],
    refusalNotice: { title: 'Not saved', reason: 'Invalid' },
  };
}

async function runSteps(steps) {
  const storage = createMemoryStorage();
  const server = createModelServer();
  let queue = await openTestQueue(storage, server);
  const finalAnswers = steps.map(() => 'answer');

  for (const [stepIndex, step] of [...steps, ...finalAnswers].entries()) {
    if (step === 'restart') {
      queue.kill();
      server.settleRequest('lose-acknowledgement');
      queue = await openTestQueue(storage, server);
    } else if (typeof step === 'string') {
      server.settleRequest(step);
    } else {
      await queue.enqueue(buildEdit(step, stepIndex));
    }
    await waitForMicrotasks();
    void queue.flush();
  }

  queue.kill();
  const refusedIndexes = queue.store.getState().refusedEdits.map((edit) => edit.writes[0].fields.stepIndex);
  return { appliedIndexes: server.changeLog, refusedIndexes };
}

function listEditIndexes(steps, isValid) {
  return steps.flatMap((step, stepIndex) => (step.isValid === isValid ? [stepIndex] : []));
}

function checkSequences(assertResult) {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 40, size: 'max' });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => assertResult(await runSteps(steps), steps));
  return fc.assert(property, { seed: 20270108, numRuns: SEQUENCE_COUNT });
}

it('applies every valid edit exactly once and in order', () =>
  checkSequences(({ appliedIndexes }, steps) => expect(appliedIndexes).toEqual(listEditIndexes(steps, true))));

it('reports exactly the invalid edits as refused', () =>
  checkSequences(({ refusedIndexes }, steps) => expect(refusedIndexes).toEqual(listEditIndexes(steps, false))));
