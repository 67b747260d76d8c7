import { View } from "react-native";
import Button from "./Button.jsx";
import Field from "./Field.jsx";
import Icon from "./Icon.jsx";
import styles from "./SearchField.styles.js";

export default function SearchField({ name, value, onChangeText, style }) {
  return (
    <View style={[styles.box, style]}>
      <Icon name="search-outline" size={18} />
      <Field
        name={name}
        role="searchbox"
        placeholder="Search"
        autoCapitalize="none"
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        style={styles.field}
      />
      {value !== "" && (
        <Button
          name="Clear search"
          icon="close"
          kind="plain"
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  );
}
