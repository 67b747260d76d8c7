import { useNavigation } from "@react-navigation/native";
import Page from "../../components/Page.jsx";
import TitleBar from "../../components/TitleBar.jsx";
import LostLinkBanner from "./LostLinkBanner.jsx";

// `left` and `action` are the props of a Button. A tab's first screen has
// `root`, and with it no Back.
export default function Screen({ title, root, left, action, ...page }) {
  const navigation = useNavigation();
  const back = {
    name: "Back",
    icon: "chevron-back",
    onPress: navigation.goBack,
  };
  const header = (
    <>
      <TitleBar title={title} left={root ? left : back} right={action} />
      <LostLinkBanner />
    </>
  );
  return <Page header={header} {...page} />;
}
