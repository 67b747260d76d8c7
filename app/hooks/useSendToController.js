import { useMutation } from "@tanstack/react-query";
import { offers } from "../utils/receiverState.js";
import useDevice from "./useDevice.js";
import useNotify from "./useNotify.js";
import useServices from "./useServices.js";

// `obstacle` says why nothing can be sent, or is null.
export default function useSendToController() {
  const { flags, storage, device } = useServices();
  const { status, reported } = useDevice("connection");
  const notify = useNotify();

  const { mutate, isPending } = useMutation({
    async mutationFn(id) {
      const map = await storage.lensMaps.get(id);
      await device.sendLensMap(map);
      return map;
    },
    onSuccess: (map) => notify(`Sent ${map.name} to the controller.`),
    onError: (error) => notify(`Not sent: ${error.message}`),
  });

  function findObstacle() {
    if (!flags.sendToController) return "Coming soon";
    if (status !== "connected") return "Connect a receiver first";
    if (!offers(reported, "putLensMap")) return "This device takes no maps";
    return isPending ? "Sending…" : null;
  }

  return { send: mutate, obstacle: findObstacle() };
}
