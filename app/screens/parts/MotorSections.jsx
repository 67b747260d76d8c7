import { View } from "react-native";
import { AXES } from "../../../common/lensAxes.js";
import Section from "../../components/Section.jsx";
import SegmentedRow from "../../components/SegmentedRow.jsx";
import Status from "../../components/Status.jsx";
import SwitchRow from "../../components/SwitchRow.jsx";
import useAnnouncement from "../../components/useAnnouncement.js";
import { AXIS_LABELS, toOptions } from "../../utils/labels.js";
import { RESPONSES, sharedAxis } from "../../utils/receiverSettings.js";
import styles from "./MotorSections.styles.js";
import SettingPicker from "./SettingPicker.jsx";

const COUNT_WORDS = { 2: "Two", 3: "Three" };

export default function MotorSections({ reported, shown, bind }) {
  const shared = sharedAxis(reported, shown);
  const warning =
    shared &&
    `${COUNT_WORDS[shared.slots.length]} motors on ${AXIS_LABELS[shared.axis]}`;
  useAnnouncement(warning);

  return reported.motors.map(({ slot, motorDeviceId }) => (
    <Section
      key={slot}
      title={motorDeviceId ? `Motor ${slot}` : `Motor ${slot} · not plugged in`}
    >
      <View>
        <SegmentedRow
          label="Class"
          options={toOptions(AXES)}
          {...bind(`motor${slot}.motorClass`)}
        />
        {shared?.slots.includes(slot) && (
          <View style={styles.warning}>
            <Status tone="warning" label={warning} />
          </View>
        )}
      </View>
      <SettingPicker
        label="Response"
        values={RESPONSES}
        {...bind(`motor${slot}.response`)}
      />
      <SwitchRow
        label="Orientation flipped"
        {...bind(`motor${slot}.flipped`)}
      />
    </Section>
  ));
}
