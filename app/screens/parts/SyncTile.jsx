import { useNavigation } from "@react-navigation/native";
import Tile from "../../components/Tile.jsx";
import useServices from "../../hooks/useServices.js";
import useSyncStatus from "../../hooks/useSyncStatus.js";
import { summariseSync } from "../../utils/syncSummary.js";

export default function SyncTile() {
  const { cloudSync } = useServices().flags;
  const navigation = useNavigation();
  const sync = useSyncStatus();
  const account = sync.account.data;

  function handlePress() {
    if (account?.signedIn && !account.mustChoose) sync.syncNow();
    else navigation.navigate("Account");
  }

  return (
    <Tile
      label="Cloud sync"
      note={cloudSync ? summariseSync(account, sync) : "Coming soon"}
      disabled={!cloudSync}
      onPress={handlePress}
    />
  );
}
