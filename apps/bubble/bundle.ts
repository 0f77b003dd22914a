import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build, transform, type BuildOptions, type OutputFile, type Plugin } from 'esbuild';

/** The oldest browsers with both constructed stylesheets and `:has()`. */
const BROWSERS = ['chrome105', 'firefox121', 'safari16.4'];

const stylesAsText: Plugin = {
  name: 'styles-as-text',
  setup(bundler): void {
    bundler.onLoad({ filter: /\.css$/ }, async ({ path }) => {
      const source = await readFile(path, 'utf8');
      const { code } = await transform(source, { loader: 'css', minify: true, target: BROWSERS });
      return { contents: code.trim(), loader: 'text' };
    });
  },
};

/** Socket.IO ships three transports, and has no setting to leave out the two that we never use. */
const webSocketOnly: Plugin = {
  name: 'websocket-only',
  setup(bundler): void {
    const source = (file: string): RegExp =>
      new RegExp(`engine\\.io-client.build.esm.${file}\\.js$`);
    bundler.onLoad({ filter: source('transports.index') }, () => ({
      contents: `import { WS } from './websocket.js'; export const transports = { websocket: WS };`,
    }));
    bundler.onLoad({ filter: source('transports.(polling-\\w+|webtransport)') }, () => ({
      contents: 'export let XHR, Fetch, WT;',
    }));
  },
};

async function bundleOne(options: BuildOptions): Promise<OutputFile> {
  const { outputFiles } = await build({
    absWorkingDir: fileURLToPath(new URL('.', import.meta.url)),
    outdir: 'dist',
    bundle: true,
    minify: true,
    target: BROWSERS,
    plugins: [stylesAsText, webSocketOnly],
    ...options,
    write: false,
  });
  const [file] = outputFiles;
  if (!file) throw new Error('The bundler produced no file');
  return file;
}

/** The chat's file name holds a hash of its contents, and the loader holds that name. */
export async function bundle(): Promise<{ chat: OutputFile; loader: OutputFile }> {
  const chat = await bundleOne({
    entryPoints: { chat: 'src/chat/main.tsx' },
    entryNames: '[name]-[hash]',
    format: 'esm',
    // Modules are always read as UTF-8. The loader is not one, so it stays ASCII.
    charset: 'utf8',
  });
  const loader = await bundleOne({
    entryPoints: { bubble: 'src/loader/main.ts' },
    format: 'iife',
    define: { CHAT_FILE: JSON.stringify(basename(chat.path)) },
  });
  return { chat, loader };
}
