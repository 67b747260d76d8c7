import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import Callout from "../../components/Callout.jsx";
import ConfirmDialog from "../../components/ConfirmDialog.jsx";
import ErrorText from "../../components/ErrorText.jsx";
import useServices from "../../hooks/useServices.js";

export default function UnsavedDraftNote({ id, onDiscarded }) {
  const { drafts } = useServices().storage;
  const [asking, setAsking] = useState(false);
  const discarding = useMutation({ mutationFn: drafts.remove });
  return (
    <>
      <Callout
        icon="create-outline"
        message="This is an unsaved draft."
        action={{ label: "Discard", onPress: () => setAsking(true) }}
      />
      <ErrorText message={discarding.error?.message} />
      {asking && (
        <ConfirmDialog
          title="Discard this draft?"
          message="Its unsaved marks and changes will be gone. Saved maps stay as they are."
          label="Discard Draft"
          onConfirm={() => discarding.mutate(id, { onSuccess: onDiscarded })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
