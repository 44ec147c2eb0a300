import type { Server } from 'node:http';
import path from 'node:path';
import tailwindcss from 'tailwindcss';
import type { Connect, InlineConfig, Plugin } from 'vite';
import type { Connection } from '../../src/connections/connection';
import { attachBridge } from './bridge-server';

export interface PreviewOptions {
  /** "watch" reloads on each edit; "static" builds once, so pages load faster in browser tests. */
  mode: 'watch' | 'static';
  port: number;
  apiUrl: string;
  /** Saved by the preview the first time that it opens in a browser. */
  initialConnections: Connection[];
}

function createConnectionsPlugin(connections: Connection[]): Plugin {
  function addRoute(server: { middlewares: Connect.Server }): void {
    server.middlewares.use('/initial-connections.json', (_request, response) =>
      response.end(JSON.stringify(connections)),
    );
  }
  return {
    name: 'initial-connections',
    configureServer: addRoute,
    configurePreviewServer: addRoute,
  };
}

export async function buildViteConfig(
  options: PreviewOptions,
): Promise<InlineConfig> {
  const { rnw } = await import('vite-plugin-rnw');
  const serverOptions = {
    host: '127.0.0.1',
    port: options.port,
    strictPort: true,
    proxy: {
      '/api/': {
        target: options.apiUrl,
        rewrite: (url: string) => url.slice('/api'.length),
      },
    },
  };
  return {
    configFile: false,
    root: __dirname,
    mode: 'development',
    logLevel: 'error',
    plugins: [
      rnw({
        jsxImportSource: 'nativewind',
        // Babel skips every package but those with JSX or worklets in their published code.
        exclude: /node_modules\/(?!react-native-(?!web)|@gorhom)/,
        babel: { plugins: ['react-native-worklets/plugin'] },
      }),
      createConnectionsPlugin(options.initialConnections),
    ],
    css: { postcss: { plugins: [tailwindcss()] } },
    build: {
      outDir: path.join(__dirname, '../../build/preview'),
      emptyOutDir: true,
      minify: false,
    },
    server: serverOptions,
    preview: serverOptions,
  };
}

export async function startPreviewServer(
  options: PreviewOptions,
): Promise<{ url: string; stop: () => Promise<void> }> {
  const vite = await import('vite');
  const config = await buildViteConfig(options);
  const server =
    options.mode === 'watch'
      ? await vite.createServer(config).then(devServer => devServer.listen())
      : await vite.build(config).then(() => vite.preview(config));
  const url = `http://127.0.0.1:${options.port}`;
  const closeBridge = attachBridge(server.httpServer as Server, [
    url,
    `http://localhost:${options.port}`,
  ]);
  return {
    url,
    stop: () => {
      closeBridge();
      return server.close();
    },
  };
}
