import { reportReference } from "../common/report.js";
import { createPostgresStore } from "./postgres/store.js";
import { readSettings, stop } from "./settings.js";

const count = Number(process.argv[2] ?? 20);
if (!Number.isInteger(count) || count < 1) {
  stop("Say how many reports to print, as in: npm run reports -- 50");
}

// Anybody can send a report, so its text must not get to steer the terminal.
const printable = (text) => text.replace(/\p{Cc}/gu, "\ufffd");

function format({
  id,
  receivedAt,
  body: { text, appVersion, deviceSnapshot },
}) {
  const lines = [
    `${reportReference(id)}  ${receivedAt.toISOString()}  app ${appVersion}`,
    ...text.split(/\r?\n/).map((line) => `  > ${line}`),
  ];
  if (deviceSnapshot) lines.push(`  ${JSON.stringify(deviceSnapshot)}`);
  return lines.map(printable).join("\n");
}

const store = createPostgresStore(readSettings(["DATABASE_URL"]).DATABASE_URL);
const reports = await store
  .newestReports(count)
  .catch((error) =>
    stop(`Could not read the reports at DATABASE_URL: ${error.message}`),
  );
await store.close();

console.log(reports.map(format).join("\n\n") || "No reports yet.");
