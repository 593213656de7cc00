import {rm} from 'node:fs/promises';
import {buildWebApp} from '../../support/webApp';

export default async function buildOnce() {
  const bundleDir = await buildWebApp('development');
  process.env.WEB_BUNDLE_DIR = bundleDir;
  return () => rm(bundleDir, {recursive: true});
}
