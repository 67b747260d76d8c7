import { useState } from "react";
import { MAX_REPORT_LENGTH, snapshotOf } from "../../../common/report.js";
import Button from "../../components/Button.jsx";
import Columns from "../../components/Columns.jsx";
import LabelledField from "../../components/LabelledField.jsx";
import Paragraph from "../../components/Paragraph.jsx";
import Row from "../../components/Row.jsx";
import Section from "../../components/Section.jsx";
import SwitchRow from "../../components/SwitchRow.jsx";
import useDevice from "../../hooks/useDevice.js";
import useSendReport from "../../hooks/useSendReport.js";
import useServices from "../../hooks/useServices.js";
import { describeSnapshot } from "../../utils/deviceText.js";
import styles from "./ReportForm.styles.js";

export default function ReportForm({ initialText, onChangeText, onQueued }) {
  const { appVersion } = useServices();
  const { reported } = useDevice("connection");
  const [text, setText] = useState(initialText);
  const [wantsSnapshot, setWantsSnapshot] = useState(true);
  const sending = useSendReport(onQueued);
  const connected = Boolean(reported.devices);
  const deviceSnapshot =
    connected && wantsSnapshot ? snapshotOf(reported) : null;

  function handleChangeText(next) {
    setText(next);
    onChangeText?.(next);
    if (sending.error) sending.reset();
  }

  const form = (
    <>
      <LabelledField
        label="What went wrong?"
        placeholder="What you did, and what happened"
        multiline
        autoCorrect
        value={text}
        error={sending.error?.message}
        onChangeText={handleChangeText}
        style={styles.text}
      />
      <Paragraph
        small
        style={styles.count}
      >{`${text.length} / ${MAX_REPORT_LENGTH}`}</Paragraph>
      <Section>
        <SwitchRow
          label="Include device info"
          note={connected ? null : "No device is connected"}
          disabled={!connected}
          value={deviceSnapshot !== null}
          onChange={setWantsSnapshot}
        />
      </Section>
      <Button
        label="Send Report"
        kind="primary"
        busy={sending.isPending}
        onPress={() => sending.mutate({ text, deviceSnapshot })}
      />
    </>
  );
  const preview = (
    <>
      <Section title="What will be sent">
        <Row label="Your description" />
        <Row label="App version" value={appVersion} />
        {deviceSnapshot && (
          <Row label="Device info" note={describeSnapshot(deviceSnapshot)} />
        )}
      </Section>
      <Paragraph small>
        A report carries no account, device name or lens map.
      </Paragraph>
    </>
  );
  return <Columns first={form} second={preview} />;
}
