import { PERSONAL, setRecord } from "@coach/domain";
import { type CommunityDrill, drillContentSchema } from "@coach/domain/api";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { DrillBody } from "@/components/training/drills/DrillBody";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { useCommunity } from "@/hooks/community/useCommunity";
import { useRecords } from "@/hooks/useTeam";
import { goBack } from "@/navigation/actions";
import { sendWhenOnline } from "@/services/community/outbox";
import { unpublishAfterAsking } from "@/services/community/unpublish";
import { newId } from "@/services/ids";
import { showToast } from "@/services/toast";
import { save } from "@/store/save";
import { ReportSheet } from "./ReportSheet";

export function CommunityDrillDetail({ drill, notice }: { drill: CommunityDrill; notice: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [reporting, setReporting] = useState(false);
  // Chosen once, so that two quick taps make one copy.
  const [copyId] = useState(newId);
  const likeWaits = useCommunity().waitingFor(drill.id) === "like";
  const copy = Object.values(useRecords(PERSONAL).drill).find(
    ({ id, communityId }) => communityId === drill.id || id === drill.key,
  );
  const { key } = drill;
  const byline = key ? t("community.yours") : drill.author && t("community.by", { author: drill.author });

  const download = async (): Promise<void> => {
    const fields = { ...drillContentSchema.parse(drill), communityId: drill.id };
    // An author gets their own drill back as it was, so that it can update its publication.
    const edit = key
      ? setRecord(PERSONAL, "drill", key, { ...fields, source: "mine" })
      : setRecord(PERSONAL, "drill", copyId, { ...fields, source: "community" });
    if (await save([edit])) showToast(t("community.downloaded"));
  };

  return (
    <Screen
      title={t("drills.one")}
      subtitle={[byline, t("community.likes", { count: drill.likes })].filter(Boolean).join(" · ")}
      actions={
        !key && (
          <IconButton icon="flag-outline" label={t("community.report.title")} onPress={() => setReporting(true)} />
        )
      }
      footer={
        copy ? (
          <Button
            size="large"
            variant="soft"
            icon="albums-outline"
            label={t("community.openCopy")}
            onPress={() => navigation.navigate("Drill", { drillId: copy.id })}
          />
        ) : (
          <Button size="large" icon="download-outline" label={t("community.download")} onPress={download} />
        )
      }
    >
      {notice}
      <DrillBody drill={drill}>
        {key ? (
          <Button
            variant="danger"
            label={t("community.unpublish.action")}
            onPress={async () => (await unpublishAfterAsking(key)) && goBack()}
          />
        ) : drill.liked ? (
          <Banner tone="accent" icon="heart" text={t(likeWaits ? "community.likeWaits" : "community.liked")} />
        ) : (
          <Button
            variant="soft"
            icon="heart-outline"
            label={t("community.like")}
            onPress={() => sendWhenOnline({ kind: "like", target: drill.id })}
          />
        )}
      </DrillBody>
      <ReportSheet drillId={drill.id} open={reporting} onClose={() => setReporting(false)} />
    </Screen>
  );
}
