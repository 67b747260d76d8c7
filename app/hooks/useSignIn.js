import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import {
  CODE_HINT,
  CODE_PAUSE_MS,
  EMAIL_HINT,
  readCode,
  readEmail,
} from "../../common/signIn.js";
import useLibraryChange from "./useLibraryChange.js";
import useServices from "./useServices.js";

// `sentTo` is the address that a code went to, or null before that.
export default function useSignIn() {
  const { auth } = useServices().backend;
  const [sentTo, setSentTo] = useState(null);
  const [mayResend, setMayResend] = useState(true);

  const requesting = useMutation({
    async mutationFn(text) {
      const email = readEmail(text);
      if (!email) throw new Error(EMAIL_HINT);
      await auth.requestCode(email);
      setSentTo(email);
      setMayResend(false);
    },
  });

  const verifying = useLibraryChange(async (text) => {
    const code = readCode(text);
    if (!code) throw new Error(CODE_HINT);
    await auth.signIn({ email: sentTo, code });
  });

  useEffect(() => {
    if (mayResend) return;
    const timer = setTimeout(() => setMayResend(true), CODE_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [mayResend, sentTo]);

  function startOver() {
    setSentTo(null);
    requesting.reset();
    verifying.reset();
  }

  return { sentTo, mayResend, requesting, verifying, startOver };
}
