import { useAction, type Action } from './useAction';
import { useServices } from './useServices';

/** Asks the server to pull from the CRM. The changes arrive through the listeners. */
export function useRefresh(): Action {
  const { backend } = useServices();
  return useAction(() => backend.callFunction('syncCrm', {}));
}
