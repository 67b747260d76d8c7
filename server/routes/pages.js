import { readFile } from "node:fs/promises";

export async function pageRoutes(server, { store }) {
  const help = await readFile(new URL("../help.html", import.meta.url));

  server.get("/help", (request, reply) =>
    reply
      .type("text/html; charset=utf-8")
      .header(
        "content-security-policy",
        "default-src 'none'; style-src 'unsafe-inline'",
      )
      .send(help),
  );

  server.get("/health", async () => {
    await store.ping();
    return { database: "up" };
  });
}
