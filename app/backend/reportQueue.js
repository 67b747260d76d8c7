import { createQueue } from "../utils/queue.js";

// A report is stored first and sent later, so neither a dead spot nor a killed
// app loses it. Its id makes sending it twice harmless.
export function createReportQueue(api, storage, newId) {
  const enqueue = createQueue();

  async function add({ text, appVersion, deviceSnapshot }) {
    const id = newId();
    const createdAt = new Date().toISOString();
    await storage.reports.put(id, {
      id,
      text,
      appVersion,
      deviceSnapshot,
      state: "queued",
      createdAt,
    });
    return id;
  }

  async function send({ id, text, appVersion, deviceSnapshot }) {
    const body = { id, text, appVersion, deviceSnapshot };
    try {
      await api("POST", "/reports", { body, expect: 201 });
      return { state: "sent" };
    } catch (error) {
      if (!error.isFinal) throw error;
      return { state: "failed", refusal: error.message };
    }
  }

  async function flush() {
    for (const report of await storage.reports.all()) {
      if (report.state !== "queued") continue;
      await storage.reports.put(report.id, {
        ...report,
        ...(await send(report)),
      });
    }
  }

  return { add, flush: () => enqueue(flush) };
}
