import { setStringAsync } from "expo-clipboard";
import { useState } from "react";
import { reportReference } from "../../../common/report.js";
import Loaded from "../../components/Loaded.jsx";
import Paragraph from "../../components/Paragraph.jsx";
import Row from "../../components/Row.jsx";
import Section from "../../components/Section.jsx";
import Sheet from "../../components/Sheet.jsx";
import Status from "../../components/Status.jsx";
import useReportDelivery from "../../hooks/useReportDelivery.js";
import useReports from "../../hooks/useReports.js";
import { timeLabel } from "../../utils/labels.js";

const STATUS = {
  queued: { tone: "waiting", label: "Queued" },
  sent: { tone: "good", label: "Sent" },
  failed: { tone: "bad", label: "Failed" },
};

const titleOf = (report) => `Reference ${reportReference(report.id)}`;

export default function ReportList() {
  const query = useReports();
  const { isPaused, error } = useReportDelivery();
  const [reading, setReading] = useState(null);
  const holdUp = isPaused ? "You are offline." : error?.message;

  async function handleCopy() {
    await setStringAsync(`${titleOf(reading)}\n${reading.text}`);
    setReading(null);
  }

  const renderReports = (reports) => (
    <>
      <Section title="Your reports">
        {reports.length === 0 && (
          <Row
            label="No reports yet"
            note="Each one gets a reference to quote to support."
            disabled
          />
        )}
        {reports.map((report) => (
          <Row
            key={report.id}
            label={titleOf(report)}
            name={`${titleOf(report)}, ${STATUS[report.state].label}`}
            note={timeLabel(report.createdAt)}
            error={report.refusal}
            onPress={() => setReading(report)}
          >
            <Status {...STATUS[report.state]} />
          </Row>
        ))}
      </Section>
      {holdUp && reports.some(({ state }) => state === "queued") && (
        <Paragraph
          small
        >{`${holdUp} Queued reports are kept, and sent when they can be.`}</Paragraph>
      )}
    </>
  );

  return (
    <>
      <Loaded query={query}>{renderReports}</Loaded>
      {reading && (
        <Sheet
          title={titleOf(reading)}
          action={{ label: "Copy", onPress: handleCopy }}
          onClose={() => setReading(null)}
        >
          <Paragraph>{reading.text}</Paragraph>
        </Sheet>
      )}
    </>
  );
}
