import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Eyebrow } from "@/components/ui/Eyebrow";
import { Text } from "@/components/ui/Text";
import { useFetch } from "@/hooks/community/useFetch";
import { usePublication } from "@/hooks/community/usePublication";
import { fetchShelf } from "@/services/community/requests";
import { unpublishAfterAsking } from "@/services/community/unpublish";

/** On the page of the coach's own drill: publishing it, and its likes. */
export function PublicationCard({ drillId }: { drillId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const publication = usePublication(drillId);
  useFetch(fetchShelf);
  const { state } = publication;
  const likes = state === "published" ? t("community.likes", { count: publication.likes }) : "";
  const publish = (): void => navigation.navigate("PublishDrill", { drillId });

  return (
    <Card>
      <Eyebrow icon="people-outline" label={t("drills.tabs.community")} />
      <Text aria-live="polite">{t(`community.state.${state}`, { likes })}</Text>
      {state === "private" || state === "unpublishing" ? (
        <Button variant="soft" icon="cloud-upload-outline" label={t("community.publish.action")} onPress={publish} />
      ) : (
        <>
          <Button variant="soft" label={t("community.publish.update")} onPress={publish} />
          <Button
            variant="danger"
            label={t("community.unpublish.action")}
            onPress={() => unpublishAfterAsking(drillId)}
          />
        </>
      )}
    </Card>
  );
}
