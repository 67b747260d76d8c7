import { View } from "react-native";
import Callout from "../components/Callout.jsx";
import EmptyState from "../components/EmptyState.jsx";
import Paragraph from "../components/Paragraph.jsx";
import PickerRow from "../components/PickerRow.jsx";
import Section from "../components/Section.jsx";
import useDevice from "../hooks/useDevice.js";
import useMountedLens from "../hooks/useMountedLens.js";
import { AXIS_LABELS, lensLabel } from "../utils/labels.js";
import { calibratedMaps, givesDepth } from "../utils/mountedLens.js";
import {
  axisCalibration,
  drivenAxes,
  isReceiver,
  offers,
} from "../utils/receiverState.js";
import styles from "./MotorControlScreen.styles.js";
import AwaitingDevice from "./parts/AwaitingDevice.jsx";
import AxisColumn from "./parts/AxisColumn.jsx";
import CalibrationNote from "./parts/CalibrationNote.jsx";
import LiveDepth from "./parts/LiveDepth.jsx";
import MotorErrors from "./parts/MotorErrors.jsx";
import Screen from "./parts/Screen.jsx";

const toLensOption = (lens) => ({
  value: lens.key,
  label: lensLabel(lens),
  note: lens.axes.map((axis) => AXIS_LABELS[axis]).join(" · "),
});

export default function MotorControlScreen({ navigation }) {
  const { reported } = useDevice("connection");
  const { lenses, lens, maps, mount } = useMountedLens();
  if (!isReceiver(reported)) return <AwaitingDevice title="Motor Control" />;

  const axes = drivenAxes(reported);
  if (axes.length === 0) {
    return (
      <Screen title="Motor Control">
        <EmptyState
          icon="cog-outline"
          title="No motors"
          message="Plug a motor into the receiver, and its slider appears here."
        />
      </Screen>
    );
  }

  const trusted = calibratedMaps(maps, reported);
  const calibrate = {
    label: "Calibrate",
    onPress: () => navigation.navigate("Calibration"),
  };
  return (
    <Screen
      title="Motor Control"
      action={offers(reported, "calibrate") && calibrate}
    >
      <Callout message="For setup and testing, not for precise pulls." />
      {lenses.length > 0 && (
        <Section>
          <PickerRow
            label="Lens"
            options={[
              { value: null, label: "None" },
              ...lenses.map(toLensOption),
            ]}
            value={lens?.key ?? null}
            valueLabel={lens ? lensLabel(lens) : "None"}
            onChange={mount}
          />
        </Section>
      )}
      {axes.map((axis) => (
        <CalibrationNote
          key={axis}
          axis={axis}
          calibration={axisCalibration(reported, axis)}
        />
      ))}
      <MotorErrors axes={axes} />
      <View style={styles.sliders}>
        {axes.map((axis) => (
          <AxisColumn
            key={axis}
            axis={axis}
            map={trusted[axis]}
            lensMounted={lens !== null}
          />
        ))}
      </View>
      {givesDepth(maps) && <LiveDepth maps={maps} trusted={trusted} />}
      {lens && !givesDepth(maps) && (
        <Paragraph small>
          Near and far limits need a focus map, an iris map and a focal length.
        </Paragraph>
      )}
    </Screen>
  );
}
