import type { BrowserContext } from '@playwright/test';

/** Lists every contact with another host, breach of the content security policy and uncaught error. */
export async function watchForFaults(context: BrowserContext, serverUrl: string) {
  const faults: string[] = [];
  const isForeign = (url: URL) => /^(http|ws)s?:$/.test(url.protocol) && url.host !== new URL(serverUrl).host;
  const noteContact = (url: string) => isForeign(new URL(url)) && faults.push(`Contacted ${url}`);

  context.on('request', (request) => noteContact(request.url()));
  context.on('page', (page) => page.on('websocket', (socket) => noteContact(socket.url())));
  context.on('weberror', (error) => faults.push(`Uncaught ${error.error().stack}`));
  await context.route(isForeign, (route) => route.abort());

  await context.exposeFunction('reportViolation', (what: string) => faults.push(`Broke the policy: ${what}`));
  await context.addInitScript(`
    addEventListener('securitypolicyviolation', (event) =>
      reportViolation(event.violatedDirective + ' ' + event.blockedURI + ' in ' + event.sourceFile));
  `);
  return faults;
}
