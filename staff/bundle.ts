import type { BuildOptions } from 'esbuild';
import path from 'node:path';

/** How esbuild makes a static site of an entry. */
export function siteBundle(entry: string, folder: string): BuildOptions {
  return {
    entryPoints: [
      { in: entry, out: 'site' },
      { in: path.join(__dirname, 'styles/site.css'), out: 'site' },
      { in: path.join(__dirname, 'index.html'), out: 'index' },
    ],
    outdir: folder,
    loader: { '.html': 'copy', '.ttf': 'file' },
    bundle: true,
    format: 'esm',
    jsx: 'automatic',
    minify: true,
    sourcemap: true,
    sourcesContent: false,
  };
}
