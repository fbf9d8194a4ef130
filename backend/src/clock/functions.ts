import { getServerTimeContract } from '@rolelight/domain';
import { defineCallable } from '../common/callable';

// The client assumes that `serverTime` is the midpoint of the round trip, which a Firestore read would skew.
export const getServerTime = defineCallable(getServerTimeContract, ({ now }) => ({ serverTime: now }), {
  allowsDeletedAccount: true,
});
