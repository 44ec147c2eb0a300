import { useCallback } from 'react';
import { useErdStore, type BoxSelection } from '../../../stores/erd-store';
import { useDatabaseScope } from '../../workspace/use-open-workspace';

/** The selected box of the open database, shared by the sidebar and the diagram. */
export function useBoxSelection(): [
  BoxSelection | null,
  (selection: BoxSelection | null) => void,
] {
  const scope = useDatabaseScope();
  const selection = useErdStore(state =>
    state.scope === scope ? state.selection : null,
  );
  const setSelection = useErdStore(state => state.setSelection);
  return [
    selection,
    useCallback(next => setSelection(scope, next), [scope, setSelection]),
  ];
}
