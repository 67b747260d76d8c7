import { useState } from "react";
import { ScrollView, SectionList, View } from "react-native";
import ConfirmDialog from "../../components/ConfirmDialog.jsx";
import Heading from "../../components/Heading.jsx";
import LensMapRow from "../../components/LensMapRow.jsx";
import Menu from "../../components/Menu.jsx";
import useWide from "../../components/useWide.js";
import { mapLabel } from "../../utils/labels.js";
import { groupByMaker } from "../../utils/lensList.js";
import styles from "./LensMapList.styles.js";

export default function LensMapList({
  maps,
  showSync,
  actions,
  header,
  empty,
  onOpen,
}) {
  const wide = useWide();
  const [menuFor, setMenuFor] = useState(null);
  const [deleting, setDeleting] = useState(null);

  const renderItem = ({ item, index, section }) => (
    <LensMapRow
      map={item}
      first={index === 0}
      last={index === section.data.length - 1}
      showSync={showSync}
      onOpen={onOpen}
      onMenu={setMenuFor}
      onDelete={setDeleting}
    />
  );

  const menuItems = (map) => [
    {
      icon: "add-outline",
      label: "Map another axis",
      onPress: () => actions.mapOtherAxis(map),
    },
    {
      icon: "copy-outline",
      label: "Duplicate",
      note: "For the same lens on another camera",
      onPress: () => actions.duplicate(map),
    },
    {
      icon: "share-outline",
      label: "Share this map",
      onPress: () => actions.shareMap(map),
    },
    {
      icon: "aperture-outline",
      label: "Share this lens",
      note: "Its focus, iris and zoom maps",
      onPress: () => actions.shareLens(map),
    },
    { icon: "trash-outline", label: "Delete", onPress: () => setDeleting(map) },
  ];

  return (
    <View style={styles.panes}>
      {wide && (
        <View style={styles.side}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {header}
          </ScrollView>
        </View>
      )}
      <SectionList
        style={styles.list}
        sections={groupByMaker(maps)}
        renderItem={renderItem}
        renderSectionHeader={({ section }) => (
          <Heading>{section.title}</Heading>
        )}
        stickySectionHeadersEnabled={false}
        initialNumToRender={14}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={wide ? null : header}
        ListEmptyComponent={empty}
        contentContainerStyle={styles.content}
      />
      {menuFor && (
        <Menu
          title={mapLabel(menuFor)}
          items={menuItems(menuFor)}
          onClose={() => setMenuFor(null)}
        />
      )}
      {deleting && (
        <ConfirmDialog
          title="Delete this lens map?"
          message={`${mapLabel(deleting)} will be deleted${deleting.syncState === "local" ? "" : ", here and in the cloud"}. This cannot be undone.`}
          label="Delete Map"
          onConfirm={() => actions.remove(deleting.id)}
          onClose={() => setDeleting(null)}
        />
      )}
    </View>
  );
}
