import { useState } from "react";
import { readCode } from "../../../common/signIn.js";
import Button from "../../components/Button.jsx";
import ErrorText from "../../components/ErrorText.jsx";
import LabelledField from "../../components/LabelledField.jsx";
import Paragraph from "../../components/Paragraph.jsx";
import useSignIn from "../../hooks/useSignIn.js";

export default function SignInForm({ lastEmail }) {
  const { sentTo, mayResend, requesting, verifying, startOver } = useSignIn();
  const [email, setEmail] = useState(lastEmail ?? "");
  const [code, setCode] = useState("");

  function handleRequest() {
    setCode("");
    verifying.reset();
    requesting.mutate(email);
  }

  // The last digit, typed or autofilled, signs in without another tap.
  function handleCode(text) {
    setCode(text);
    if (readCode(text) && !verifying.isPending) verifying.mutate(text);
  }

  if (!sentTo) {
    return (
      <>
        <LabelledField
          label="E-mail"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          enterKeyHint="send"
          value={email}
          error={requesting.error?.message}
          onChangeText={setEmail}
          onSubmitEditing={handleRequest}
        />
        <Button
          label="Send Code"
          kind="primary"
          busy={requesting.isPending}
          onPress={handleRequest}
        />
      </>
    );
  }
  return (
    <>
      <Paragraph>{`A code is on its way to ${sentTo}. It works for 10 minutes.`}</Paragraph>
      <LabelledField
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        value={code}
        error={verifying.error?.message}
        onChangeText={handleCode}
      />
      <Button
        label="Sign In"
        kind="primary"
        busy={verifying.isPending}
        onPress={() => verifying.mutate(code)}
      />
      <Button
        label={mayResend ? "Resend Code" : "Resend after a minute"}
        disabled={!mayResend}
        busy={requesting.isPending}
        onPress={handleRequest}
      />
      <ErrorText message={requesting.error?.message} />
      <Button label="Use Another Address" kind="plain" onPress={startOver} />
    </>
  );
}
