import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {build, preview} from 'vite';

// Builds and serves the preview, sends its address to the parent process, and ends with the parent.
const outDir = mkdtempSync(path.join(tmpdir(), 'yonna-preview-'));
process.on('exit', () => rmSync(outDir, {recursive: true}));
process.on('disconnect', () => process.exit());

const config = {configFile: 'vite.config.mts', logLevel: 'error', build: {outDir}} as const;
await build(config);
const server = await preview({...config, preview: {port: 0, strictPort: false}});
process.send?.(server.resolvedUrls?.local[0]);
