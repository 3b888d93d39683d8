import type Axe from 'axe-core';
import type { Page } from 'playwright-core';

const LOCAL_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];
/** LokiJS logs this when it first creates its database, which works regardless. */
const LOKI_RESET_MESSAGE = /Deleting database failed because it's blocked/;
const MAX_MESSAGE_LENGTH = 600;

/** Returns a list that grows with the page's problems. Requests beyond localhost are aborted. */
export async function collectProblems(page: Page): Promise<string[]> {
  const problems: string[] = [];
  const addProblem = (message: string) => problems.push(message.slice(0, MAX_MESSAGE_LENGTH));

  page.on('pageerror', (error) =>
    addProblem(`Uncaught exception: ${error.stack ?? error.message}`),
  );
  page.on('console', (message) => {
    if (message.type() === 'error' && !LOKI_RESET_MESSAGE.test(message.text())) {
      addProblem(`Console error: ${message.text()}`);
    }
  });
  await page.route(
    ({ protocol, hostname }) => protocol.startsWith('http') && !LOCAL_HOSTNAMES.includes(hostname),
    (route) => {
      addProblem(`Request beyond localhost: ${route.request().url()}`);
      return route.abort();
    },
  );
  return problems;
}

/** Returns one line for each element with a serious or critical axe-core violation. */
export async function findAccessibilityProblems(page: Page): Promise<string[]> {
  await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  const { violations } = await page.evaluate(() =>
    (window as unknown as { axe: typeof Axe }).axe.run({
      resultTypes: ['violations'],
      // This rule concerns scrolling with a desktop keyboard.
      rules: { 'scrollable-region-focusable': { enabled: false } },
    }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, help, nodes }) =>
      nodes.map(({ html, any }) => `axe ${id}: ${any[0]?.message ?? help}: ${html.slice(0, 200)}`),
    );
}
