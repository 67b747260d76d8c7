import { useStore } from "zustand";
import Row from "../../app/components/Row.jsx";
import Section from "../../app/components/Section.jsx";
import useDevice from "../../app/hooks/useDevice.js";
import { offers } from "../../app/utils/receiverState.js";
import { MAX_POSITION } from "../../common/lensAxes.js";
import StoreSwitch from "./StoreSwitch.jsx";

const REFUSAL = { type: "any", message: "The receiver is busy" };
const HAND_TURN = 8000;
const FRAMES_SHOWN = 5;

// Acts on B Cam while the app is connected to that, and otherwise on A Cam.
export default function ReceiverSwitches({ kit: { aCam, bCam } }) {
  const onB = useDevice("connection", (state) => state.device?.id === bCam.id);
  const receiver = onB ? bCam : aCam;
  const { frames } = useStore(receiver.log);
  const store = receiver.switches;

  function handleTurn() {
    const [position] = receiver.getState().positions;
    receiver.turnHandController("focus", (position + HAND_TURN) % MAX_POSITION);
  }

  return (
    <>
      <Section title="Receiver off">
        {[aCam, bCam].map(({ name, switches }) => (
          <StoreSwitch
            key={name}
            label={`${name} off`}
            store={switches}
            field="powered"
            on={false}
            off={true}
          />
        ))}
      </Section>
      <Section title={receiver.name}>
        <StoreSwitch
          label="Refuse the next command"
          store={store}
          field="refusal"
          on={REFUSAL}
          off={null}
        />
        <StoreSwitch label="Stay silent" store={store} field="silent" />
        <StoreSwitch label="Camera silent" store={store} field="cameraSilent" />
        <StoreSwitch
          label="Wired controller plugged in"
          store={store}
          field="wiredController"
        />
        <StoreSwitch
          label="Calibration never ends"
          store={store}
          field="gearLoose"
        />
        <StoreSwitch
          label="Calibration fails"
          store={store}
          field="lensJammed"
        />
        <Row
          label="Press REC on the camera"
          onPress={receiver.pressCameraRec}
        />
        <Row label="Turn the hand controller" onPress={handleTurn} />
        <Row
          label="Slip Motor 1’s gear"
          disabled={!offers(receiver.getState(), "calibrate")}
          onPress={() => receiver.slipGear(1)}
        />
      </Section>
      <Section title="Last frames received">
        {frames.length === 0 && <Row label="None yet" disabled />}
        {frames.slice(-FRAMES_SHOWN).map(({ seq, type, payload }, index) => (
          <Row
            key={index}
            label={`${seq} ${type}`}
            note={JSON.stringify(payload).slice(0, 120)}
          />
        ))}
      </Section>
    </>
  );
}
