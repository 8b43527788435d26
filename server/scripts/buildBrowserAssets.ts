import { build } from 'esbuild';
import { resolveServerPath } from '../src/paths';

await build({
  absWorkingDir: resolveServerPath('browser'),
  entryPoints: ['styles.css', 'cardForm.ts', 'pageActions.ts'],
  outdir: resolveServerPath('dist/browser'),
  external: ['/assets/*'],
  // A payment link also opens in the outdated web views of chat apps.
  target: ['chrome88', 'firefox90', 'safari15'],
  bundle: true,
  minify: true,
});
