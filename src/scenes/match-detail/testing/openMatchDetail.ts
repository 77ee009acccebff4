import type {MatchRecord} from '@wristpoint/domain';

import {renderApp, type TestApp} from '../../../testing/renderApp';

/** Stores `record` as the only match, and opens it from History. */
export async function openMatchDetail(record: MatchRecord): Promise<TestApp> {
  const app = await renderApp({records: [record]});
  await app.openTab('History');
  await app.pressButton(/ against /);
  return app;
}
