import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import {
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import Icon from "./components/Icon.jsx";
import useReturnToBrowser from "./hooks/useReturnToBrowser.js";
import AccountScreen from "./screens/AccountScreen.jsx";
import ApplyPresetScreen from "./screens/ApplyPresetScreen.jsx";
import CalibrationScreen from "./screens/CalibrationScreen.jsx";
import DashboardScreen from "./screens/DashboardScreen.jsx";
import DepthOfFieldScreen from "./screens/DepthOfFieldScreen.jsx";
import DeviceBrowserScreen from "./screens/DeviceBrowserScreen.jsx";
import DeviceInfoScreen from "./screens/DeviceInfoScreen.jsx";
import DeviceSettingsScreen from "./screens/DeviceSettingsScreen.jsx";
import ImportScreen from "./screens/ImportScreen.jsx";
import KitPresetsScreen from "./screens/KitPresetsScreen.jsx";
import LensMapEditorScreen from "./screens/LensMapEditorScreen.jsx";
import LensMapsScreen from "./screens/LensMapsScreen.jsx";
import MotorControlScreen from "./screens/MotorControlScreen.jsx";
import PrivacyScreen from "./screens/PrivacyScreen.jsx";
import ReportErrorScreen from "./screens/ReportErrorScreen.jsx";
import SupportScreen from "./screens/SupportScreen.jsx";
import SyncConflictScreen from "./screens/SyncConflictScreen.jsx";
import { colors, navigationTheme } from "./theme.js";

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

const NO_HEADER = { headerShown: false };
// The back swipe would take over a drag that starts near the edge.
const HAS_DIALS = { gestureEnabled: false };
const TAB_OPTIONS = {
  ...NO_HEADER,
  tabBarInactiveTintColor: colors.muted,
  tabBarIconStyle: { height: 24 },
  tabBarLabelStyle: { fontWeight: "600" },
};

function tab(title, icon) {
  return {
    title,
    tabBarAccessibilityLabel: `${title} tab`,
    tabBarIcon: ({ color }) => <Icon name={icon} size={22} color={color} />,
  };
}

export default function Navigation() {
  const navigation = useNavigationContainerRef();
  useReturnToBrowser(navigation);

  return (
    <NavigationContainer ref={navigation} theme={navigationTheme}>
      <Tabs.Navigator screenOptions={TAB_OPTIONS}>
        <Tabs.Screen
          name="ReceiverTab"
          component={ReceiverStack}
          options={tab("Receiver", "radio-outline")}
        />
        <Tabs.Screen
          name="LensMapsTab"
          component={LensMapsStack}
          options={tab("Lens Maps", "aperture-outline")}
        />
        <Tabs.Screen
          name="DepthOfFieldTab"
          component={DepthOfFieldScreen}
          options={tab("Depth of Field", "scan-outline")}
        />
        <Tabs.Screen
          name="SupportTab"
          component={SupportStack}
          options={tab("Support", "help-buoy-outline")}
        />
      </Tabs.Navigator>
    </NavigationContainer>
  );
}

function ReceiverStack() {
  return (
    <Stack.Navigator screenOptions={NO_HEADER}>
      <Stack.Screen name="DeviceBrowser" component={DeviceBrowserScreen} />
      <Stack.Screen name="Dashboard" component={DashboardScreen} />
      <Stack.Screen name="DeviceInfo" component={DeviceInfoScreen} />
      <Stack.Screen name="DeviceSettings" component={DeviceSettingsScreen} />
      <Stack.Screen name="KitPresets" component={KitPresetsScreen} />
      <Stack.Screen name="ApplyPreset" component={ApplyPresetScreen} />
      <Stack.Screen
        name="MotorControl"
        component={MotorControlScreen}
        options={HAS_DIALS}
      />
      <Stack.Screen name="Calibration" component={CalibrationScreen} />
    </Stack.Navigator>
  );
}

function LensMapsStack() {
  return (
    <Stack.Navigator screenOptions={NO_HEADER}>
      <Stack.Screen name="LensMaps" component={LensMapsScreen} />
      <Stack.Screen
        name="LensMapEditor"
        component={LensMapEditorScreen}
        options={HAS_DIALS}
      />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="SyncConflict" component={SyncConflictScreen} />
    </Stack.Navigator>
  );
}

function SupportStack() {
  return (
    <Stack.Navigator screenOptions={NO_HEADER}>
      <Stack.Screen name="Support" component={SupportScreen} />
      <Stack.Screen name="ReportError" component={ReportErrorScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </Stack.Navigator>
  );
}
