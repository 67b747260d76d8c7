import Button from "../components/Button.jsx";
import Columns from "../components/Columns.jsx";
import ComparisonTable from "../components/ComparisonTable.jsx";
import EmptyState from "../components/EmptyState.jsx";
import ErrorText from "../components/ErrorText.jsx";
import Loaded from "../components/Loaded.jsx";
import Paragraph from "../components/Paragraph.jsx";
import useLibrary from "../hooks/useLibrary.js";
import useLibraryChange from "../hooks/useLibraryChange.js";
import useServices from "../hooks/useServices.js";
import { compareMaps } from "../utils/mapComparison.js";
import Screen from "./parts/Screen.jsx";

export default function SyncConflictScreen({ route, navigation }) {
  const { id } = route.params;
  const { sync } = useServices().storage;
  const conflict = useLibrary(["conflict", id], () => sync.getConflict(id), {
    gcTime: 0,
  });
  const choosing = useLibraryChange(({ keep, remote }) => keep(remote));

  function renderConflict(versions) {
    if (!versions) {
      return (
        <EmptyState
          icon="checkmark-circle-outline"
          message="This conflict is settled."
        />
      );
    }
    const { local, remote } = versions;
    const choose = (keep) =>
      choosing.mutate({ keep, remote }, { onSuccess: navigation.goBack });
    return (
      <>
        <Paragraph>
          This map was changed here and on another device. The version you keep
          replaces the other.
        </Paragraph>
        <ComparisonTable rows={compareMaps(local, remote)} />
        <ErrorText message={choosing.error?.message} />
        <Columns
          first={
            <Button
              label="Keep This Phone’s"
              icon="phone-portrait-outline"
              onPress={() => choose(sync.keepLocal)}
            />
          }
          second={
            <Button
              label="Keep the Cloud’s"
              icon="cloud-outline"
              onPress={() => choose(sync.keepRemote)}
            />
          }
        />
      </>
    );
  }

  return (
    <Screen title="Sync Conflict">
      <Loaded query={conflict}>{renderConflict}</Loaded>
    </Screen>
  );
}
