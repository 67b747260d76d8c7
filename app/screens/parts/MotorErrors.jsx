import ErrorText from "../../components/ErrorText.jsx";
import useDevice from "../../hooks/useDevice.js";
import { AXIS_LABELS } from "../../utils/labels.js";

export default function MotorErrors({ axes }) {
  const errors = useDevice("motors", (state) => state.errors);
  return axes.map((axis) => (
    <ErrorText
      key={axis}
      message={errors[axis] && `${AXIS_LABELS[axis]}: ${errors[axis]}`}
    />
  ));
}
