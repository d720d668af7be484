import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { BrowserReminderLinks } from "@/components/shell/BrowserReminderLinks";
import { DialogHost } from "@/components/shell/DialogHost";
import { useTheme } from "@/hooks/useTheme";
import { UnknownLinkScreen } from "@/screens/home/UnknownLinkScreen";
import { useAppSelector } from "@/store/hooks";
import { selectActiveTeam } from "@/store/selectors";
import { navigationRef } from "./actions";
import { featureScreens, features } from "./features";
import { linking } from "./linking";
import { screenLayout } from "./screenLayout";
import { Tabs } from "./Tabs";

const Stack = createNativeStackNavigator();

export function RootNavigator(): ReactElement {
  const { t } = useTranslation();
  const { dark, colors } = useTheme();
  const teamId = useAppSelector((state) => selectActiveTeam(state)?.id);
  const theme = useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page } };
  }, [dark, colors]);

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      documentTitle={{ formatter: () => t("common.appName") }}
    >
      <BottomSheetModalProvider>
        <Stack.Navigator screenLayout={screenLayout} screenOptions={{ headerShown: false }}>
          {teamId ? (
            <Stack.Screen name="Tabs" component={Tabs} />
          ) : (
            <Stack.Screen
              name="Onboarding"
              getComponent={() => require("@/screens/team/OnboardingScreen").OnboardingScreen}
            />
          )}
          {featureScreens
            .filter(({ teamless }) => teamless || teamId)
            .map(({ name, load }) => (
              <Stack.Screen key={name} name={name} getComponent={load} />
            ))}
          <Stack.Screen name="UnknownLink" component={UnknownLinkScreen} />
        </Stack.Navigator>
        <DialogHost />
        <BrowserReminderLinks />
        {features.map(({ Background, screens }) => Background && <Background key={Object.keys(screens).join()} />)}
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
