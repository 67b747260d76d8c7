import { AXES } from "../../../common/lensAxes.js";
import Section from "../../components/Section.jsx";
import SegmentedRow from "../../components/SegmentedRow.jsx";
import { toOptions } from "../../utils/labels.js";
import { POWER_LEVELS } from "../../utils/receiverSettings.js";
import { findProduct } from "../../utils/receiverState.js";
import SettingPicker from "./SettingPicker.jsx";

export default function ReceiverSections({ reported, bind }) {
  const { maxChannel, cameraTypes, inputModes } = reported.options;
  const channels = Array.from({ length: maxChannel }, (_, index) => index + 1);
  const wired = Boolean(findProduct(reported, "wiredController"));

  return (
    <>
      <Section title="Radio">
        <SettingPicker
          label="Channel"
          values={channels}
          {...bind("radio.channel")}
        />
        <SegmentedRow
          label="Power"
          options={toOptions(POWER_LEVELS)}
          {...bind("radio.powerLevel")}
        />
      </Section>
      <Section title="Camera">
        <SettingPicker
          label="Camera type"
          values={cameraTypes}
          {...bind("camera.cameraType")}
        />
      </Section>
      {reported.inputs.map(({ index }) => (
        <Section key={index} title={`Input ${index}`}>
          <SettingPicker
            label="Mode"
            note={wired ? null : "No wired controller detected"}
            disabled={!wired}
            values={inputModes}
            {...bind(`input${index}.mode`)}
          />
          <SegmentedRow
            label="Axis"
            options={toOptions(AXES)}
            {...bind(`input${index}.axis`)}
          />
        </Section>
      ))}
    </>
  );
}
