import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

type FakeRequest = FastifyRequest<{
  Params: Partial<Record<string, string>>;
  Querystring: Partial<Record<string, string>>;
}>;
type FakeHandler = (request: FakeRequest, reply: FastifyReply) => unknown;

interface FakeEndpoint {
  requests: FakeRequest[];
  defaultHandler: FakeHandler;
  setHandler: (handler: FakeHandler) => void;
  setReply: (statusCode: number, body?: unknown) => void;
}

/** Registers a GET route that records its requests, and whose reply a test can replace. */
export function registerFakeEndpoint(
  app: FastifyInstance,
  path: string,
  defaultHandler: FakeHandler,
): FakeEndpoint {
  const requests: FakeRequest[] = [];
  let currentHandler = defaultHandler;
  app.get(path, (request: FakeRequest, reply) => {
    requests.push(request);
    return currentHandler(request, reply);
  });
  return {
    requests,
    defaultHandler,
    setHandler(handler) {
      currentHandler = handler;
    },
    setReply(statusCode, body) {
      currentHandler = (_request, reply) => reply.code(statusCode).send(body);
    },
  };
}
