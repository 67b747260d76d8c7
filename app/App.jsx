import Ionicons from "@expo/vector-icons/Ionicons";
import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { PaperProvider } from "react-native-paper";
import { useReducedMotion } from "react-native-reanimated";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { assemble } from "./assemble.js";
import ErrorBoundary from "./components/ErrorBoundary.jsx";
import ServicesContext from "./context/ServicesContext.js";
import Navigation from "./Navigation.jsx";
import CrashScreen from "./screens/CrashScreen.jsx";
import BackgroundWork from "./screens/parts/BackgroundWork.jsx";
import NoticeBar from "./screens/parts/NoticeBar.jsx";
import { paperTheme } from "./theme.js";

SplashScreen.preventAutoHideAsync();

// `children` lie over every screen.
export default function App({ services, flags, children }) {
  const [app] = useState(() => assemble(services));
  const animation = { scale: useReducedMotion() ? 0 : 1 };
  const [iconsLoaded, iconsError] = useFonts(Ionicons.font);
  const ready = iconsLoaded || Boolean(iconsError);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <ServicesContext value={{ ...app, flags }}>
      <QueryClientProvider client={app.queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <PaperProvider theme={{ ...paperTheme, animation }}>
                <StatusBar style="light" />
                <BackgroundWork />
                <ErrorBoundary fallback={CrashScreen}>
                  <Navigation />
                </ErrorBoundary>
                <NoticeBar />
                {children}
              </PaperProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}
