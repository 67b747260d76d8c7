import { useState } from "react";
import Button from "../components/Button.jsx";
import EmptyState from "../components/EmptyState.jsx";
import Page from "../components/Page.jsx";
import TitleBar from "../components/TitleBar.jsx";
import useNotify from "../hooks/useNotify.js";
import ReportForm from "./parts/ReportForm.jsx";

const STACK_LINES = 8;

// An error's message can quote the user's data, so only its kind and its place
// in the code are offered.
function describeCrash(error) {
  const frames = String(error.stack)
    .split("\n")
    .filter((line) => /^\s+at /.test(line));
  const places = frames
    .slice(0, STACK_LINES)
    .map((line) => line.trim().replace(/\(.*\//, "("));
  return [`The app stopped with ${error.name}.`, ...places]
    .join("\n")
    .slice(0, 1500);
}

// Shown in place of the navigation, so it uses none.
export default function CrashScreen({ error, onRetry }) {
  const [reporting, setReporting] = useState(false);
  const notify = useNotify();

  function handleQueued() {
    notify("Thank you. Your report is listed under Support.");
    onRetry();
  }

  const header = (
    <TitleBar
      title="Barrelmark"
      right={
        reporting && { label: "Cancel", onPress: () => setReporting(false) }
      }
    />
  );
  return (
    <Page header={header}>
      {reporting ? (
        <ReportForm
          initialText={describeCrash(error)}
          onQueued={handleQueued}
        />
      ) : (
        <EmptyState
          icon="alert-circle-outline"
          title="Something went wrong"
          message="Your lens maps and drafts are safe on this phone."
        >
          <Button label="Try Again" kind="primary" onPress={onRetry} />
          <Button label="Report the Fault" onPress={() => setReporting(true)} />
        </EmptyState>
      )}
    </Page>
  );
}
