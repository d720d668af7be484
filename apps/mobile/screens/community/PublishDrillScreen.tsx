import { PERSONAL } from "@coach/domain";
import { authorNameSchema, COMMUNITY_LIMITS, drillContentSchema } from "@coach/domain/api";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { DrillBody } from "@/components/training/drills/DrillBody";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Gone } from "@/components/ui/Gone";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { usePreference } from "@/hooks/usePreference";
import { useRecords } from "@/hooks/useTeam";
import { publishingFault } from "@/lib/publishingFault";
import type { ScreenProps } from "@/navigation/types";
import { sendWhenOnline } from "@/services/community/outbox";
import { requireAccount } from "@/services/sync/requireAccount";
import { store } from "@/store";
import { selectUser } from "@/store/slices/sync";

const signedInId = (): string | undefined => selectUser(store.getState())?.id;

/** Shows exactly what will be public, before it is. */
export function PublishDrillScreen({ route, navigation }: ScreenProps<"PublishDrill">): ReactElement {
  const { t } = useTranslation();
  const { drillId } = route.params;
  const drill = useRecords(PERSONAL).drill[drillId];
  // Kept with its account, so that whoever signs in here next is not offered another coach's name.
  const [last, keep] = usePreference<{ name: string; userId?: string }>("community.lastAuthor", { name: "" });
  const [name, setName] = useState(last.userId === signedInId() ? last.name : "");
  if (drill?.source !== "mine") return <Gone />;

  const content = drillContentSchema.safeParse(drill);
  const author = authorNameSchema.safeParse(name);

  const publish = async (): Promise<void> => {
    if (!content.success || !author.success || !(await requireAccount())) return;
    keep({ name: author.data, userId: signedInId() });
    await sendWhenOnline({ kind: "publish", target: drillId, drill: { ...content.data, author: author.data } });
    navigation.popTo("Drill", { drillId });
  };

  return (
    <Screen
      title={t("community.publish.action")}
      footer={
        <Button
          size="large"
          icon="cloud-upload-outline"
          label={t("community.publish.confirm")}
          disabled={!content.success || !author.success}
          onPress={publish}
        />
      }
    >
      {content.error && (
        <Banner
          tone="danger"
          text={t(publishingFault(content.error))}
          action={{ label: t("common.edit"), onPress: () => navigation.navigate("DrillCreator", { drillId }) }}
        />
      )}
      <Card>
        <Text>{t("community.publish.notice")}</Text>
        <TextField
          label={t("community.publish.author")}
          hint={t("community.publish.authorHint")}
          maxLength={COMMUNITY_LIMITS.authorLength}
          value={name}
          onChange={setName}
          error={author.error && t(publishingFault(author.error))}
        />
      </Card>
      <DrillBody drill={drill} />
    </Screen>
  );
}
