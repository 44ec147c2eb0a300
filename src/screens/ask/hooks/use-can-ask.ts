import { useAccountStore } from '../../../stores/account-store';
import { selectIsPending } from '../../../stores/ask-state';
import { useAskStore } from './use-ask-store';

export function useHasCredits(): boolean {
  return useAccountStore(state => (state.account?.creditBalance ?? 0) > 0);
}

/** True if the account can pay for a question, and the open conversation is not waiting for an answer. */
export function useCanAsk(): boolean {
  const isPending = useAskStore(selectIsPending);
  return useHasCredits() && !isPending;
}
