import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import type { Connection } from '../../../connections/connection';
import { readConnection } from '../../../connections/connection-repository';
import { hasErrorCode } from '../../../database/session-errors';
import { t } from '../../../i18n';
import { useConnectionsStore } from '../../../stores/connections-store';
import { useServices } from '../../../stores/services-context';
import { useToastStore } from '../../../stores/toast-store';
import { useTrackEvent } from '../../../stores/usage-store';
import { getWorkspaceStore } from '../../../stores/workspace-store';

export interface ConnectFailure {
  connection: Connection;
  error: unknown;
  /** False until a database has been chosen, which dashboards belong to. */
  hasDatabase: boolean;
}

interface ConnectAttemptControls {
  connectingId: string | null;
  failure: ConnectFailure | null;
  /** Connects and opens the workspace. Replaces any attempt in progress. */
  startAttempt(connection: Connection): Promise<void>;
  /** Also dismisses `failure`. */
  cancelAttempt(): void;
  /** Opens the workspace of the failed connection. */
  openDashboards(): void;
}

export function useConnectAttempt(): ConnectAttemptControls {
  const services = useServices();
  const navigation = useNavigation();
  const trackEvent = useTrackEvent();
  const showToast = useToastStore(state => state.showToast);
  const saveTrust = useConnectionsStore(state => state.saveTrust);
  const recordUse = useConnectionsStore(state => state.recordUse);
  const workspace = getWorkspaceStore(services);
  const [connectingId, setConnectingId] = useState<string | null>(null);
  const [failure, setFailure] = useState<ConnectFailure | null>(null);
  const pendingAttempt = useRef<symbol | null>(null);

  function clearAttempt(): void {
    pendingAttempt.current = null;
    setConnectingId(null);
    setFailure(null);
  }

  function cancelAttempt(): void {
    clearAttempt();
    void workspace.getState().disconnect();
  }

  function openDashboards(): void {
    clearAttempt();
    navigation.navigate('Workspace', { screen: 'Dashboards' });
  }

  function handleTrustChange(trusted: Connection): void {
    saveTrust(trusted).catch(() =>
      showToast(t('connections.storage.trustFailed'), 'danger'),
    );
  }

  function showOutcome(): void {
    const { connection, status, error, database } = workspace.getState();
    clearAttempt();
    if (!connection) {
      return;
    }
    if (status !== 'failed') {
      navigation.navigate('Workspace');
      trackEvent('connection_opened');
      void recordUse(connection.id);
    } else if (hasErrorCode(error, 'offline')) {
      openDashboards();
    } else {
      setFailure({ connection, error, hasDatabase: database !== null });
    }
  }

  async function startAttempt(listed: Connection): Promise<void> {
    const attempt = Symbol(listed.id);
    pendingAttempt.current = attempt;
    setConnectingId(listed.id);
    setFailure(null);
    Keyboard.dismiss();
    // Another device may have changed the password since the list was read.
    const current = await readConnection(services, listed.id).catch(
      () => listed,
    );
    if (pendingAttempt.current === attempt) {
      await workspace
        .getState()
        .openConnection(current ?? listed, handleTrustChange);
    }
    if (pendingAttempt.current === attempt) {
      showOutcome();
    }
  }

  // The workspace must not open on top of a screen that the user has moved on to.
  const handleBlur = useEffectEvent(() => {
    if (pendingAttempt.current) {
      cancelAttempt();
    }
  });
  useEffect(
    () => navigation.addListener('blur', () => handleBlur()),
    [navigation],
  );

  return { connectingId, failure, startAttempt, cancelAttempt, openDashboards };
}
