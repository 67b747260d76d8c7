import useServices from "./useServices.js";

export default function useNotify() {
  return useServices().notices.getState().show;
}
