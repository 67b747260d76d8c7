import rateLimit from "@fastify/rate-limit";
import Fastify from "fastify";
import { Refusal, toRefusal } from "./refusal.js";
import { authRoutes } from "./routes/auth.js";
import { lensMapRoutes } from "./routes/lensMaps.js";
import { pageRoutes } from "./routes/pages.js";
import { reportRoutes } from "./routes/reports.js";

const BODY_LIMIT_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;

// Fastify would log the caller's address, which must never sit beside a report.
const serializers = {
  req: (request) => ({
    method: request.method,
    route: request.routeOptions.url,
  }),
};

export function createServer({
  store,
  mailer,
  codeSecret,
  trustProxy,
  logStream,
  now = () => new Date(),
}) {
  const server = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy,
    logger: logStream && { stream: logStream, serializers },
    frameworkErrors: answerError,
  });

  server.setErrorHandler(answerError);
  server.setNotFoundHandler(() => {
    throw new Refusal(404, "not_found", "There is no such route.");
  });
  server.register(rateLimit, {
    global: false,
    errorResponseBuilder: () =>
      new Refusal(
        429,
        "too_many",
        "Too many requests from this network. Try again later.",
      ),
  });

  for (const routes of [authRoutes, lensMapRoutes, reportRoutes, pageRoutes]) {
    server.register(routes, { store, mailer, codeSecret, now });
  }
  return server;
}

function answerError(error, request, reply) {
  const { status, body, cause } = toRefusal(error);
  if (status >= 500) request.log.error({ err: cause }, body.error);
  return reply.code(status).send(body);
}
