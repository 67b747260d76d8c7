import { useEffect } from "react";
import useServices from "./useServices.js";

// When a link ends, by Disconnect or by 30 s of silence, Device Browser opens.
export default function useReturnToBrowser(navigation) {
  const { connection } = useServices().device;

  useEffect(
    () =>
      connection.subscribe((now, before) => {
        const wasLinked = ["connected", "reconnecting"].includes(before.status);
        if (wasLinked && now.status === "disconnected") {
          navigation.navigate("ReceiverTab", {
            screen: "DeviceBrowser",
            pop: true,
          });
        }
      }),
    [connection, navigation],
  );
}
