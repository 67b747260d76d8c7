import { createReadStream } from "node:fs";

export async function pageRoutes(server, { store }) {
  server.get("/help", (request, reply) =>
    reply
      .type("text/html; charset=utf-8")
      .header(
        "content-security-policy",
        "default-src 'none'; style-src 'unsafe-inline'",
      )
      .send(createReadStream(new URL("../help.html", import.meta.url))),
  );

  server.get("/health", async () => {
    await store.ping();
    return { database: "up" };
  });
}
