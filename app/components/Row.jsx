import { Pressable, Text, useWindowDimensions, View } from "react-native";
import ErrorText from "./ErrorText.jsx";
import Icon from "./Icon.jsx";
import IconBadge from "./IconBadge.jsx";
import styles from "./Row.styles.js";
import Spinner from "./Spinner.jsx";

const LEAST_LABEL_WIDTH = 80;

// `children` is a control at the row's end, in place of the chevron. `name`
// stands in for the label where a screen reader needs more context.
export default function Row({
  icon,
  label,
  name = label,
  note,
  value,
  busy = false,
  error,
  disabled = false,
  onPress,
  children,
  ...accessibility
}) {
  const { fontScale } = useWindowDimensions();
  const layout = [styles.row, icon && styles.withIcon];
  const spoken = [name, value, note].filter(Boolean).join(", ");
  const content = (
    <>
      {icon && <IconBadge name={icon} muted={disabled} />}
      <View
        style={[styles.start, { flexBasis: LEAST_LABEL_WIDTH * fontScale }]}
      >
        <View style={styles.text}>
          <Text style={[styles.label, disabled && styles.off]}>{label}</Text>
          {note ? <Text style={styles.note}>{note}</Text> : null}
        </View>
        {busy && <Spinner label={`Waiting for ${name}`} />}
      </View>
      <View style={styles.end}>
        {value ? <Text style={styles.value}>{value}</Text> : null}
        {children ??
          (onPress && !disabled && <Icon name="chevron-forward" size={18} />)}
      </View>
    </>
  );

  return (
    <>
      {onPress ? (
        <Pressable
          role="button"
          aria-label={spoken}
          aria-busy={busy}
          disabled={disabled}
          onPress={() => onPress()}
          style={({ pressed }) => [layout, pressed && styles.pressed]}
          {...accessibility}
        >
          {content}
        </Pressable>
      ) : (
        <View accessible={!children} style={layout}>
          {content}
        </View>
      )}
      <ErrorText message={error} style={styles.error} />
    </>
  );
}
