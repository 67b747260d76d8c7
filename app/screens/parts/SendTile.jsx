import { useState } from "react";
import ChoiceDialog from "../../components/ChoiceDialog.jsx";
import Tile from "../../components/Tile.jsx";
import useLiveMaps from "../../hooks/useLiveMaps.js";
import useSendToController from "../../hooks/useSendToController.js";
import { mapOption } from "../../utils/labels.js";

export default function SendTile() {
  const maps = useLiveMaps();
  const { send, obstacle } = useSendToController();
  const [choosing, setChoosing] = useState(false);
  const reasonOff = obstacle ?? (maps.length === 0 ? "No maps to send" : null);
  return (
    <>
      <Tile
        label="Send to controller"
        note={reasonOff ?? "Choose a map"}
        disabled={reasonOff !== null}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <ChoiceDialog
          title="Send to controller"
          options={maps.map(mapOption)}
          onChoose={send}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
