import Fastify from 'fastify';

import { parseConfig, type Config, type Environment } from '../../server/src/config';
import { createFakeFaa, addFakeFaaRoutes } from './faa/fake-faa';
import { registerFakeFeeds } from './feeds/register-fake-feeds';

const REMOTE_URL_PATTERN = /^https?:\/\/(?!127\.0\.0\.1[:/])/;

/** Serves a fake of every upstream on one loopback port. `environment` points a server at them. */
export async function startFakeUpstreams() {
  const app = Fastify({ forceCloseConnections: true });
  const faa = createFakeFaa();
  app.register(addFakeFaaRoutes, { faa });
  const feeds = registerFakeFeeds(app);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    faa,
    feeds,
    environment: {
      ...feeds.getEnvironment(url),
      FAA_FEATURE_SERVICES_URL: `${url}/faa/services`,
      FAA_OBSTACLES_URL: `${url}/faa/obstacles.zip`,
    },
    close: () => app.close(),
  };
}

export type FakeUpstreams = Awaited<ReturnType<typeof startFakeUpstreams>>;

/** Parses a configuration, and refuses it if any upstream still has its live URL. */
export function parseLoopbackConfig(environment: Environment): Config {
  const config = parseConfig(environment);
  for (const [name, value] of Object.entries(config)) {
    if (typeof value === 'string' && REMOTE_URL_PATTERN.test(value)) {
      throw new Error(`${name} must point to a fake upstream on 127.0.0.1, received ${value}`);
    }
  }
  return config;
}
