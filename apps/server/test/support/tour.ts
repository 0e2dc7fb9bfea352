import { expect } from 'vitest';
import { apiRoutes, sendRequest, validRequest } from './requests';
import { newWorld } from './world';

/** Calls every route successfully, with all its fields and with the fewest, since a filter could hide a leak. */
export async function tourApi(server, word) {
  const worlds = [await newWorld(server, word)];
  const answers = [];
  for (const route of apiRoutes(server.app)) {
    const call = async (bare) => {
      const world = worlds.at(-1);
      const request = validRequest(route, world, { bare });
      answers.push({ route, ...(await sendRequest(world.callers[route.usualCaller], route, request)) });
      return answers.at(-1);
    };
    // An earlier route may have used up what this one needs.
    if ((await call()).status >= 300) {
      worlds.push(await newWorld(server, word));
      const { status, text } = await call();
      expect(status, `${route.name}: ${text}`).toBeLessThan(300);
    }
    if (route.method === 'GET') await call(true);
  }
  return { worlds, answers };
}
