import { useState } from "react";
import Button from "../../components/Button.jsx";
import ConfirmDialog from "../../components/ConfirmDialog.jsx";
import ErrorText from "../../components/ErrorText.jsx";
import Row from "../../components/Row.jsx";
import Section from "../../components/Section.jsx";
import useLibraryChange from "../../hooks/useLibraryChange.js";
import useNotify from "../../hooks/useNotify.js";
import useServices from "../../hooks/useServices.js";

export default function AccountActions({ email }) {
  const { auth } = useServices().backend;
  const notify = useNotify();
  const [asking, setAsking] = useState(false);
  const signingOut = useLibraryChange(auth.signOut);
  // Either outcome can end the session, and this part with it.
  const deleting = useLibraryChange(auth.deleteAccount, {
    onSuccess: () => notify("Your account is deleted."),
    onError: (error) => notify(`Not deleted. ${error.message}`),
  });

  return (
    <>
      <Section title="Signed in">
        <Row
          icon="person-outline"
          label={email}
          note="Signing out keeps the maps on this phone."
        />
      </Section>
      <Button
        label="Sign Out"
        busy={signingOut.isPending}
        onPress={signingOut.mutate}
      />
      <ErrorText message={signingOut.error?.message} />
      <Button
        label="Delete Account"
        kind="danger"
        busy={deleting.isPending}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmDialog
          title="Delete your account?"
          message="The account and its maps in the cloud are deleted for good. The maps on this phone stay."
          label="Delete for Good"
          onConfirm={deleting.mutate}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
