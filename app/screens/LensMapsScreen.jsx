import { useState } from "react";
import { View } from "react-native";
import Button from "../components/Button.jsx";
import EmptyState from "../components/EmptyState.jsx";
import Loaded from "../components/Loaded.jsx";
import Menu from "../components/Menu.jsx";
import SearchField from "../components/SearchField.jsx";
import TileGrid from "../components/TileGrid.jsx";
import useLensMapList from "../hooks/useLensMapList.js";
import useMapActions from "../hooks/useMapActions.js";
import useServices from "../hooks/useServices.js";
import { search } from "../utils/lensList.js";
import styles from "./LensMapsScreen.styles.js";
import DraftList from "./parts/DraftList.jsx";
import LensMapList from "./parts/LensMapList.jsx";
import Screen from "./parts/Screen.jsx";
import SendTile from "./parts/SendTile.jsx";
import SyncTile from "./parts/SyncTile.jsx";

export default function LensMapsScreen({ navigation }) {
  const { cloudSync } = useServices().flags;
  const list = useLensMapList();
  const [query, setQuery] = useState("");
  const [menuOpen, setMenuOpen] = useState(false);
  const openEditor = (id) => navigation.navigate("LensMapEditor", { id });
  const openImport = () => navigation.navigate("Import");
  const actions = useMapActions(openEditor);
  const hasMaps = list.data?.length > 0;

  function handleOpen({ id, syncState }) {
    if (syncState === "conflict") navigation.navigate("SyncConflict", { id });
    else openEditor(id);
  }

  // A search left in the box would hide the new map once it is saved.
  function handleNew() {
    setQuery("");
    actions.create();
  }

  const header = (
    <View style={styles.header}>
      {hasMaps && (
        <SearchField
          name="Search lens maps"
          value={query}
          onChangeText={setQuery}
        />
      )}
      <TileGrid>
        <SyncTile />
        <SendTile />
      </TileGrid>
      <DraftList onOpen={openEditor} />
    </View>
  );
  const empty = hasMaps ? (
    <EmptyState
      icon="search-outline"
      message={`No lens map matches “${query.trim()}”.`}
    />
  ) : (
    <EmptyState
      icon="aperture-outline"
      message="No lens maps yet. Create your first."
    >
      <Button label="New Lens Map" kind="primary" onPress={handleNew} />
      <Button label="Import a File" onPress={openImport} />
    </EmptyState>
  );
  const menuItems = [
    { icon: "download-outline", label: "Import a file", onPress: openImport },
    {
      icon: "share-outline",
      label: "Share all maps",
      disabled: !hasMaps,
      onPress: actions.shareAll,
    },
    {
      icon: "person-outline",
      label: "Account",
      note: cloudSync ? null : "Coming soon",
      disabled: !cloudSync,
      onPress: () => navigation.navigate("Account"),
    },
  ];

  return (
    <Screen
      root
      title="Lens Maps"
      scrolls={false}
      left={{
        name: "Import, share and account",
        icon: "ellipsis-horizontal-circle-outline",
        onPress: () => setMenuOpen(true),
      }}
      action={{ label: "New", onPress: handleNew }}
    >
      <Loaded query={list}>
        {(maps) => (
          <LensMapList
            maps={search(maps, query)}
            showSync={cloudSync}
            actions={actions}
            header={header}
            empty={empty}
            onOpen={handleOpen}
          />
        )}
      </Loaded>
      {menuOpen && (
        <Menu
          title="Lens Maps"
          items={menuItems}
          onClose={() => setMenuOpen(false)}
        />
      )}
    </Screen>
  );
}
