import type { ReactElement } from "react";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";
import { Startup } from "@/components/shell/Startup";
import { Themed } from "@/components/shell/Themed";
import { ToastHost } from "@/components/shell/ToastHost";
import { RootNavigator } from "@/navigation/RootNavigator";
import { store } from "@/store";

export function App(): ReactElement {
  return (
    <Provider store={store}>
      <Themed>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <Startup>
              <RootNavigator />
            </Startup>
            <ToastHost />
          </KeyboardProvider>
        </SafeAreaProvider>
      </Themed>
    </Provider>
  );
}
