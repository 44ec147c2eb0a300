import type { Connection } from '../src/connections/connection';
import { startFlaskServer, type FlaskOptions } from './flask-server';
import {
  startPreviewServer,
  type PreviewOptions,
} from './preview/preview-server';
import { startSampleServers } from './sample-servers';
import type { RegisterCleanup } from './system';

export interface StackOptions {
  ports: Record<'api' | 'database' | 'preview' | 'ssh', number>;
  flask: FlaskOptions;
  previewMode: PreviewOptions['mode'];
  /** If true, the preview does not save the sample connection. */
  isEmpty: boolean;
}

export interface Stack {
  apiUrl: string;
  previewUrl: string;
  sampleConnection: Connection;
}

/** Collects cleanup functions. `runCleanups` runs each once, newest first. */
export function createCleanupList(): {
  registerCleanup: RegisterCleanup;
  runCleanups: () => Promise<void>;
} {
  const cleanups: (() => Promise<unknown>)[] = [];
  return {
    registerCleanup: cleanup => cleanups.unshift(cleanup),
    async runCleanups() {
      for (const cleanup of cleanups.splice(0)) {
        await cleanup();
      }
    },
  };
}

/** Starts the API, the sample database with its SSH server, and the browser preview. */
export async function startStack(
  options: StackOptions,
  registerCleanup: RegisterCleanup,
): Promise<Stack> {
  const api = await startFlaskServer(options.ports.api, options.flask);
  registerCleanup(api.stop);
  const sampleConnection = await startSampleServers(
    options.ports,
    registerCleanup,
  );
  const preview = await startPreviewServer({
    mode: options.previewMode,
    port: options.ports.preview,
    apiUrl: api.url,
    initialConnections: options.isEmpty ? [] : [sampleConnection],
  });
  registerCleanup(preview.stop);
  return { apiUrl: api.url, previewUrl: preview.url, sampleConnection };
}
