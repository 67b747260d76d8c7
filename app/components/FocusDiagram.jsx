import { Text, View } from "react-native";
import { colors } from "../theme.js";
import styles from "./FocusDiagram.styles.js";
import Icon from "./Icon.jsx";

const percent = (share) => `${share * 100}%`;

// `zone` comes from sharpZone. Without one, only the camera is drawn.
export default function FocusDiagram({ zone, near, far, height }) {
  const caption = zone
    ? `Sharp from ${near} to ${far}`
    : "No sharp zone to show";
  return (
    <View
      accessible
      role="img"
      aria-label={caption}
      style={[styles.card, { minHeight: height }]}
    >
      <View style={styles.stage}>
        <Icon name="videocam-outline" size={28} />
        {zone && (
          <>
            <View
              style={[
                styles.zone,
                zone.far === 1 && styles.endless,
                { left: percent(zone.near), right: percent(1 - zone.far) },
              ]}
            />
            <View style={[styles.subject, { left: percent(zone.subject) }]}>
              <Icon name="man" size={52} color={colors.text} />
            </View>
          </>
        )}
      </View>
      <Text style={[styles.caption, zone && styles.sharp]}>{caption}</Text>
    </View>
  );
}
