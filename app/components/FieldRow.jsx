import { useWindowDimensions } from "react-native";
import NumberField from "./NumberField.jsx";
import Row from "./Row.jsx";

const WIDTH = 96;

export default function FieldRow({ label, note, error, ...input }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Row label={label} note={note} error={error}>
      <NumberField
        name={label}
        invalid={Boolean(error)}
        style={{ width: WIDTH * fontScale, textAlign: "right" }}
        {...input}
      />
    </Row>
  );
}
