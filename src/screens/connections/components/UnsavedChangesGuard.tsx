import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { DiscardChangesSheet } from '../../../components/sheets/DiscardChangesSheet';
import { useConnectionForm } from '../hooks/use-connection-form';

interface Props {
  isEnabled: boolean;
}

/** Asks before Cancel, Android back or a back swipe leaves a changed form. */
export function UnsavedChangesGuard({ isEnabled }: Props): ReactNode {
  const navigation = useNavigation();
  const { control, formState } = useConnectionForm();
  const isChanged = !isEqual(useWatch({ control }), formState.defaultValues);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(isEnabled && isChanged, ({ data }) =>
    setBlockedAction(data.action),
  );

  return (
    blockedAction && (
      <DiscardChangesSheet
        onDiscard={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
}
