import type { BuildOptions } from 'esbuild';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import project from '../package.json';

const NODE_VERSION = '22';

/** The Firebase CLI and runtime look for these as installed packages. All else is inlined. */
const INSTALLED = ['firebase-admin', 'firebase-functions'] as const;

/** Makes `folder` a package that Firebase can load, and returns how esbuild is to fill it. */
export async function preparePackage(entry: string, folder: string): Promise<BuildOptions> {
  const manifest = {
    name: `${project.name}-functions`,
    version: project.version,
    private: true,
    main: 'index.js',
    engines: { node: NODE_VERSION },
    dependencies: Object.fromEntries(
      INSTALLED.map((name) => [name, project.devDependencies[name]]),
    ),
  };
  await mkdir(folder, { recursive: true });
  await writeFile(path.join(folder, 'package.json'), JSON.stringify(manifest, null, 2));
  return {
    entryPoints: [entry],
    outfile: path.join(folder, manifest.main),
    bundle: true,
    platform: 'node',
    target: `node${NODE_VERSION}`,
    external: [...INSTALLED],
    sourcemap: true,
    sourcesContent: false,
  };
}
