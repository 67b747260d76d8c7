import Button from "../components/Button.jsx";
import Columns from "../components/Columns.jsx";
import EmptyState from "../components/EmptyState.jsx";
import ErrorText from "../components/ErrorText.jsx";
import Loaded from "../components/Loaded.jsx";
import Row from "../components/Row.jsx";
import Section from "../components/Section.jsx";
import useSyncStatus from "../hooks/useSyncStatus.js";
import { countOf, timeLabel } from "../utils/labels.js";
import AccountActions from "./parts/AccountActions.jsx";
import AccountChoice from "./parts/AccountChoice.jsx";
import Screen from "./parts/Screen.jsx";
import SignInForm from "./parts/SignInForm.jsx";

export default function AccountScreen() {
  const sync = useSyncStatus();

  function renderAccount({ signedIn, mustChoose, email, counts, lastSyncAt }) {
    if (!signedIn) {
      const intro = (
        <>
          <ErrorText message={sync.error} />
          <EmptyState
            icon="cloud-outline"
            title="Your maps on every phone"
            message="Signing in keeps this phone’s lens maps in your account. It takes an e-mailed code and no password. Nothing else in the app needs it."
          />
        </>
      );
      return (
        <Columns first={intro} second={<SignInForm lastEmail={email} />} />
      );
    }

    const status = (
      <>
        <Section title="Sync">
          <Row
            label="Last sync"
            value={lastSyncAt ? timeLabel(lastSyncAt) : "Never"}
            note={
              sync.offline ? "Offline. Sync goes on when you are back." : null
            }
            error={sync.error}
          />
          <Row label="Waiting to sync" value={countOf(counts.waiting, "map")} />
          {counts.conflicts > 0 && (
            <Row
              label="In conflict"
              note="Open them in Lens Maps to choose."
              value={countOf(counts.conflicts, "map")}
            />
          )}
        </Section>
        <Button
          label="Sync Now"
          kind="primary"
          busy={sync.running}
          onPress={sync.syncNow}
        />
      </>
    );
    return (
      <Columns
        first={mustChoose ? <AccountChoice counts={counts} /> : status}
        second={<AccountActions email={email} />}
      />
    );
  }

  return (
    <Screen title="Account">
      <Loaded query={sync.account}>{renderAccount}</Loaded>
    </Screen>
  );
}
