import { findChromiumPath } from './chromium';
import { createTemplates, deleteAllTestData } from './testData';
import { createWebExport } from './webExport';
import { buildServer } from '../../dev/scripts/lib/server';

/** Returns the global teardown. With E2E_SKIP_EXPORT=1, the tests use the previous export of the app. */
export default async function setUpTestRun(): Promise<() => Promise<void>> {
  if (!findChromiumPath()) {
    throw new Error('Chromium was not found; put it on PATH, or set CHROMIUM_PATH to its executable.');
  }
  await deleteAllTestData();
  await buildServer();
  if (process.env.E2E_SKIP_EXPORT !== '1') {
    await createWebExport();
  }
  await createTemplates();
  return deleteAllTestData;
}
