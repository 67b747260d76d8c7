import { useState } from "react";
import Button from "../../components/Button.jsx";
import Callout from "../../components/Callout.jsx";
import ConfirmDialog from "../../components/ConfirmDialog.jsx";
import ErrorText from "../../components/ErrorText.jsx";
import useLibraryChange from "../../hooks/useLibraryChange.js";
import useServices from "../../hooks/useServices.js";
import { countOf } from "../../utils/labels.js";

export default function AccountChoice({ counts }) {
  const { account } = useServices().storage;
  const copying = useLibraryChange(account.copyMapsIntoAccount);
  const removing = useLibraryChange(account.removeMapsFromPhone);
  const [asking, setAsking] = useState(false);
  const unsynced = counts.waiting + counts.conflicts;
  const stake =
    unsynced > 0
      ? `Removing them loses ${countOf(unsynced, "unsynced edit")} for good.`
      : "They are all synced to the other account.";

  return (
    <>
      <Callout
        message={`This phone has ${countOf(counts.maps, "map")} from another account. Nothing syncs until you choose. ${stake}`}
      />
      <Button
        label="Copy into This Account"
        kind="primary"
        busy={copying.isPending}
        onPress={copying.mutate}
      />
      <Button
        label="Remove from This Phone"
        kind="danger"
        busy={removing.isPending}
        onPress={() => setAsking(true)}
      />
      <ErrorText message={(copying.error ?? removing.error)?.message} />
      {asking && (
        <ConfirmDialog
          title={`Remove ${countOf(counts.maps, "map")} from this phone?`}
          message={stake}
          label="Remove Maps"
          onConfirm={removing.mutate}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
