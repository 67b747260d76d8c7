import { createApi, urlFor } from "./api.js";
import { createAuth } from "./auth.js";
import { createReportQueue } from "./reportQueue.js";
import { createSync } from "./sync.js";

export function createBackend({ backendUrl, fetch, storage, newId }) {
  const api = createApi({ backendUrl, fetch });
  return {
    auth: createAuth(api, storage),
    sync: createSync(api, storage),
    reports: createReportQueue(api, storage, newId),
    helpUrl: backendUrl ? urlFor(backendUrl, "/help") : null,
  };
}
