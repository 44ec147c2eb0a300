import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { AskEntry } from '../../../ask/ask-entry';
import { selectConversation, type AskState } from '../../../stores/ask-state';
import { useAskStores } from '../../../stores/ask-store';
import { useDatabaseScope } from '../../workspace/use-open-workspace';

/** Selects from the store of the open database. */
export function useAskStore<Selection>(
  selector: (state: AskState) => Selection,
): Selection {
  const getAskStore = useAskStores(state => state.getAskStore);
  return useStore(getAskStore(useDatabaseScope()), selector);
}

/** The entries of the open conversation, oldest first. */
export function useConversation(): AskEntry[] {
  return useAskStore(useShallow(selectConversation));
}
