import { setLogLevel } from 'firebase/firestore';

// The SDK's debug log contains each message that it exchanges with the server, in the format of the public v1 API.
const QUERY_PATTERN = /sending: \{.*addTarget:.*targetId: (\d+)/s;
const DOCUMENT_PATTERN = /received: \{\s*documentChange: \{\s*targetIds: (\[.*?\])/s;
const AGGREGATION_REQUEST_PATTERN = /RPC 'RunAggregationQuery' \S+ invoked/;

async function recordDebugLog(operation: () => Promise<void>) {
  const consoleLog = jest.spyOn(console, 'log').mockImplementation(() => {});
  setLogLevel('debug');
  try {
    await operation();
    return consoleLog.mock.calls.map((values) => values.join(' '));
  } finally {
    setLogLevel('error');
    consoleLog.mockRestore();
  }
}

/** Counts as Firestore bills, apart from the rules' reads: one per document, and at least one per query or count. */
export async function countFirestoreReads(operation: () => Promise<void>) {
  const lines = await recordDebugLog(operation);
  const queryTargetIds = lines.flatMap((line) => QUERY_PATTERN.exec(line)?.[1] ?? []).map(Number);
  const documentTargetIds = lines.flatMap((line) => JSON.parse(DOCUMENT_PATTERN.exec(line)?.[1] ?? '[]'));
  const emptyQueryCount = queryTargetIds.filter((targetId) => !documentTargetIds.includes(targetId)).length;
  const aggregationCount = lines.filter((line) => AGGREGATION_REQUEST_PATTERN.test(line)).length;
  return documentTargetIds.length + emptyQueryCount + aggregationCount;
}
