import { useState } from "react";
import { View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import {
  AXIS_LABELS,
  countOf,
  mapLabel,
  UNIT_LABELS,
} from "../utils/labels.js";
import Button from "./Button.jsx";
import styles from "./LensMapRow.styles.js";
import Row from "./Row.jsx";
import Status from "./Status.jsx";

const SYNC_STATUS = {
  local: { tone: "quiet", label: "Local" },
  pending: { tone: "waiting", label: "Pending" },
  synced: { tone: "good", label: "Synced" },
  conflict: { tone: "bad", label: "Conflict" },
};

function noteFor({ axis, markCount, unit, deleted, renamedFrom }) {
  const facts = `${AXIS_LABELS[axis]} · ${countOf(markCount, "mark")} · ${UNIT_LABELS[unit]}`;
  if (deleted) return `${facts}\nDeleted here, but changed in the cloud`;
  if (renamedFrom) {
    return `${facts}\nRenamed: the cloud already had “${renamedFrom}”`;
  }
  return facts;
}

export default function LensMapRow({
  map,
  first,
  last,
  showSync,
  onOpen,
  onMenu,
  onDelete,
}) {
  const status = showSync && SYNC_STATUS[map.syncState];
  const label = mapLabel(map);
  const [swiped, setSwiped] = useState(false);

  function renderDelete(progress, translation, swipeable) {
    function handlePress() {
      swipeable.close();
      onDelete(map);
    }
    // A screen reader gets the row's own delete action instead.
    return (
      <View aria-hidden style={styles.behind}>
        <Button
          label="Delete"
          kind="danger"
          onPress={handlePress}
          style={styles.delete}
        />
      </View>
    );
  }

  return (
    <View style={[styles.frame, first && styles.first, last && styles.last]}>
      <Swipeable
        renderRightActions={renderDelete}
        overshootRight={false}
        onSwipeableOpenStartDrag={() => setSwiped(true)}
        onSwipeableClose={() => setSwiped(false)}
        childrenContainerStyle={styles.front}
      >
        <View style={styles.main}>
          <Row
            label={map.name}
            name={status ? `${label}, ${status.label}` : label}
            note={noteFor(map)}
            error={map.refusal && `Not synced: ${map.refusal}`}
            onPress={() => swiped || onOpen(map)}
            accessibilityActions={[{ name: "delete", label: "Delete" }]}
            onAccessibilityAction={() => onDelete(map)}
          >
            {status && <Status {...status} />}
          </Row>
        </View>
        <Button
          name={`Actions for ${label}`}
          icon="ellipsis-horizontal"
          kind="plain"
          onPress={() => onMenu(map)}
        />
      </Swipeable>
    </View>
  );
}
