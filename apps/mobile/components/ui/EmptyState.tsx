import type { ReactElement } from "react";
import { View } from "react-native";
import { useTheme } from "@/hooks/useTheme";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Stack } from "./Stack";
import { Text } from "./Text";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress(): void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Stack center style={{ paddingVertical: 20, paddingHorizontal: 8 }}>
      <View style={{ padding: 16, borderRadius: 32, backgroundColor: colors.accentSoft }}>
        <Icon name={icon} size={30} color="accent" />
      </View>
      <Text variant="heading" center>
        {title}
      </Text>
      {message ? (
        <Text color="secondary" center>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} />}
    </Stack>
  );
}
