import type { CallableContract } from '@rolelight/domain';
import { useMutation } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/ServicesContext';
import { CallableError, callFunction } from '../../services/core/callFunction';

/** An online-only action. Offline it fails at once with reason `offline`. */
export function useCallable<Request, Response>(
  contract: CallableContract<Request, Response>,
): UseMutationResult<Response, CallableError, Request> {
  const { firebase } = useServices();
  const { connection } = useAccount();
  return useMutation({
    async mutationFn(request) {
      if (connection.store.getState().isOffline) throw new CallableError(contract.name, 'offline');
      return callFunction(firebase.functions, contract, request);
    },
    onError(error) {
      if (error.reason === 'offline') void connection.restart();
    },
  });
}
