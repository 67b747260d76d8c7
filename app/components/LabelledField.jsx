import { Text, View } from "react-native";
import ErrorText from "./ErrorText.jsx";
import Field from "./Field.jsx";
import styles from "./LabelledField.styles.js";

// `children` follow the field on its line.
export default function LabelledField({
  label,
  error,
  style,
  children,
  ...input
}) {
  return (
    <View style={styles.box}>
      <Text style={styles.label}>{label}</Text>
      <View style={styles.line}>
        <Field
          name={label}
          invalid={Boolean(error)}
          style={[styles.field, style]}
          {...input}
        />
        {children}
      </View>
      <ErrorText message={error} />
    </View>
  );
}
