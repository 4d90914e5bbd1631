/** Unlike `page.goBack`, this does not wait for a navigation, which the app may cancel. */
export async function pressBrowserBack(page) {
  const session = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await session.send('Page.getNavigationHistory');
  await session.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}
