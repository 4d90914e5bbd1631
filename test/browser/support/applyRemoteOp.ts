/** Pushes `op` as another device would, and waits until `page` has pulled it. */
export async function applyRemoteOp(page, account, op) {
  await page.context().setOffline(true);
  await account.client.push([op]);
  const pullResponse = page.waitForResponse(/\/pull/);
  await page.context().setOffline(false);
  await (await pullResponse).finished();
}
