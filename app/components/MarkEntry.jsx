import { View } from "react-native";
import { UNIT_LABELS } from "../utils/labels.js";
import { parseTypedValue } from "../utils/typedValue.js";
import { readsAs } from "../utils/valueFormat.js";
import ErrorText from "./ErrorText.jsx";
import styles from "./MarkEntry.styles.js";
import NumberField from "./NumberField.jsx";
import Paragraph from "./Paragraph.jsx";
import SymbolKeys from "./SymbolKeys.jsx";

// A field for a mark's value that shows how it reads the text. `children`
// follow it on the same line.
export default function MarkEntry({
  name,
  unit,
  text,
  error,
  onChangeText,
  onSubmit,
  fieldRef,
  children,
}) {
  const echo = readsAs(parseTypedValue(text, unit), unit);
  return (
    <View style={styles.entry}>
      <View style={styles.line}>
        <NumberField
          ref={fieldRef}
          name={name}
          placeholder="Value"
          value={text}
          invalid={Boolean(error)}
          selectTextOnFocus={false}
          submitBehavior="submit"
          onChangeText={onChangeText}
          onSubmitEditing={onSubmit}
          style={styles.field}
        />
        <SymbolKeys unit={unit} text={text} onChangeText={onChangeText} />
        {children}
      </View>
      <View style={styles.below}>
        <ErrorText message={error} />
        {!error && (
          <Paragraph small>
            {echo ?? `The value on the lens, in ${UNIT_LABELS[unit]}`}
          </Paragraph>
        )}
      </View>
    </View>
  );
}
