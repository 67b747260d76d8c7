import { openBrowserAsync } from "expo-web-browser";
import Columns from "../components/Columns.jsx";
import Row from "../components/Row.jsx";
import Section from "../components/Section.jsx";
import useNotify from "../hooks/useNotify.js";
import useServices from "../hooks/useServices.js";
import { colors } from "../theme.js";
import ReportList from "./parts/ReportList.jsx";
import Screen from "./parts/Screen.jsx";

const BROWSER_LOOK = {
  toolbarColor: colors.page,
  controlsColor: colors.accent,
};

export default function SupportScreen({ navigation }) {
  const { backend, appVersion } = useServices();
  const notify = useNotify();
  const { helpUrl } = backend;

  function handleHelp() {
    openBrowserAsync(helpUrl, BROWSER_LOOK).catch((error) =>
      notify(`Could not open the help centre: ${error.message}`),
    );
  }

  const help = (
    <>
      <Section title="Get help">
        <Row
          icon="book-outline"
          label="Help Centre"
          note={
            helpUrl
              ? "Troubleshooting, step by step"
              : "This build has no server address"
          }
          disabled={!helpUrl}
          onPress={handleHelp}
        />
        <Row
          icon="chatbox-ellipses-outline"
          label="Report Error"
          note="Goes straight to the maker"
          onPress={() => navigation.navigate("ReportError")}
        />
      </Section>
      <Section title="About">
        <Row label="Privacy" onPress={() => navigation.navigate("Privacy")} />
        <Row label="Version" value={appVersion} />
      </Section>
    </>
  );

  return (
    <Screen root title="Support">
      <Columns first={help} second={<ReportList />} />
    </Screen>
  );
}
