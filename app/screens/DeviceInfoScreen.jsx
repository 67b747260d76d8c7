import { useMutation } from "@tanstack/react-query";
import { setStringAsync } from "expo-clipboard";
import { RefreshControl, ScrollView } from "react-native";
import ErrorText from "../components/ErrorText.jsx";
import Paragraph from "../components/Paragraph.jsx";
import Row from "../components/Row.jsx";
import Section from "../components/Section.jsx";
import Status from "../components/Status.jsx";
import useDevice from "../hooks/useDevice.js";
import useNotify from "../hooks/useNotify.js";
import { colors } from "../theme.js";
import { describeDevices } from "../utils/deviceText.js";
import { countOf, product } from "../utils/labels.js";
import { firmwareDiffers } from "../utils/receiverState.js";
import styles from "./DeviceInfoScreen.styles.js";
import AwaitingDevice from "./parts/AwaitingDevice.jsx";
import Screen from "./parts/Screen.jsx";

export default function DeviceInfoScreen() {
  const { reported, refresh } = useDevice("connection");
  const refreshing = useMutation({ mutationFn: refresh });
  const notify = useNotify();
  const { devices } = reported;

  async function handleCopy() {
    await setStringAsync(describeDevices(devices));
    notify("Device info copied.");
  }

  if (!devices) return <AwaitingDevice title="Device Info" />;

  const refreshControl = (
    <RefreshControl
      refreshing={refreshing.isPending}
      onRefresh={refreshing.mutate}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.input}
    />
  );
  return (
    <Screen
      title="Device Info"
      scrolls={false}
      action={{ label: "Copy All", onPress: handleCopy }}
    >
      <ScrollView
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      >
        <ErrorText message={refreshing.error?.message} />
        <Section title={countOf(devices.length, "device")}>
          {devices.map((device) => {
            const { icon, label } = product(device.productType);
            return (
              <Row
                key={device.id}
                icon={icon}
                label={device.name}
                note={`${label}\nSerial ${device.serial}\nFirmware ${device.firmware}`}
              >
                {firmwareDiffers(device, devices) && (
                  <Status tone="warning" label="Firmware differs" />
                )}
              </Row>
            );
          })}
        </Section>
        <Paragraph small style={styles.hint}>
          Pull down to read the devices again.
        </Paragraph>
      </ScrollView>
    </Screen>
  );
}
