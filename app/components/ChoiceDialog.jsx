import { useState } from "react";
import { FlatList, View } from "react-native";
import { colors } from "../theme.js";
import { foldForSearch, search } from "../utils/lensList.js";
import styles from "./ChoiceDialog.styles.js";
import Icon from "./Icon.jsx";
import Row from "./Row.jsx";
import SearchField from "./SearchField.jsx";
import Sheet from "./Sheet.jsx";

const SEARCH_FROM = 16;

// Options are { value, label } with any other props of a Row. With a `value`
// this is a picker, and without one it is a menu of actions.
export default function ChoiceDialog({
  title,
  options,
  value,
  onChoose,
  onClose,
}) {
  const [query, setQuery] = useState("");
  const indexed = options.map((option) => ({
    option,
    searchText: foldForSearch(option.label),
  }));

  function handleChoose(choice) {
    onClose();
    if (choice !== value) onChoose(choice);
  }

  function renderItem({ item }) {
    const { value: choice, ...row } = item.option;
    const radio = value !== undefined && {
      role: "radio",
      "aria-checked": choice === value,
    };
    return (
      <Row {...row} {...radio} onPress={() => handleChoose(choice)}>
        {choice === value && <Icon name="checkmark" color={colors.accent} />}
      </Row>
    );
  }

  const list = (
    <View style={styles.list}>
      {options.length >= SEARCH_FROM && (
        <SearchField
          name="Search the list"
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
      )}
      <FlatList
        data={search(indexed, query)}
        keyExtractor={(item) => String(item.option.value)}
        renderItem={renderItem}
        initialNumToRender={SEARCH_FROM}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<Row label="Nothing matches" disabled />}
      />
    </View>
  );
  return <Sheet title={title} list={list} onClose={onClose} />;
}
