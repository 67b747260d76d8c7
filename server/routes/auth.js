import {
  CODE_HINT,
  EMAIL_HINT,
  readCode,
  readEmail,
} from "../../common/signIn.js";
import { invalid } from "../refusal.js";
import { createSessions } from "../sessions.js";
import { createSignInCodes } from "../signInCodes.js";

// A whole rental house can sit behind one address.
const perIp = (max) => ({
  config: { rateLimit: { max, timeWindow: "1 hour" } },
});

export async function authRoutes(server, services) {
  const codes = createSignInCodes(services);
  const sessions = createSessions(services);

  server.post("/auth/request-code", perIp(200), async (request, reply) => {
    await codes.send(emailOf(request));
    return reply.code(204).send();
  });

  server.post("/auth/verify", perIp(600), async (request) => {
    const email = emailOf(request);
    const code = readCode(request.body.code);
    if (!code) throw invalid(CODE_HINT);
    await codes.spend(email, code);
    return sessions.start(email);
  });

  server.post("/auth/signout", async (request, reply) => {
    await sessions.end(request);
    return reply.code(204).send();
  });

  server.delete("/account", async (request, reply) => {
    await services.store.deleteUser(await sessions.userIdOf(request));
    return reply.code(204).send();
  });
}

function emailOf(request) {
  const email = readEmail(request.body?.email);
  if (!email) throw invalid(EMAIL_HINT);
  return email;
}
