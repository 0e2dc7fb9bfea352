import { expect, test } from './support';

test('contact with another host is noticed', async ({ page, serverUrl, faults }) => {
  // The same server under another name is another host to the browser.
  const elsewhere = `${serverUrl.replace('127.0.0.1', 'localhost')}/health`;
  await page.goto(elsewhere).catch(() => null);
  expect(faults.splice(0)).toEqual([`Contacted ${elsewhere}`]);
});

test('a breach of the content security policy and an uncaught error are noticed', async ({
  page,
  faults,
}) => {
  await page.goto('/app/');
  await page.evaluate(() => {
    document.body.append(Object.assign(document.createElement('script'), { textContent: '0' }));
    setTimeout(() => {
      throw new Error('on purpose');
    });
  });
  await expect
    .poll(() => faults.toSorted())
    .toEqual([
      expect.stringContaining('Broke the policy: script-src'),
      expect.stringContaining('Uncaught Error: on purpose'),
    ]);
  faults.length = 0;
});
