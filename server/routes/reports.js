import { randomUUID } from "node:crypto";
import { readReport } from "../../common/report.js";
import { invalid } from "../refusal.js";

// The limit is counted in memory, so no address is stored for it.
const config = { rateLimit: { max: 120, timeWindow: "1 hour" } };

export async function reportRoutes(server, { store, now }) {
  server.post("/reports", { config }, async (request, reply) => {
    const { report, fault } = readReport(request.body);
    if (fault) throw invalid(fault.message);

    const { id = randomUUID(), ...body } = report;
    await store.addReport({ id, body, receivedAt: now() });
    return reply.code(201).send({ id });
  });
}
