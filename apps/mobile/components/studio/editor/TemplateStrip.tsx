import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { Row } from "@/components/ui/Row";
import { layout } from "@/constants/theme";
import type { Proof } from "@/hooks/studio/useProof";
import { Thumbnail } from "./Thumbnail";

export function TemplateStrip({ proof }: { proof: Proof }): ReactElement {
  const { t } = useTranslation();
  const { engine, scene, templates, graphic, chooseTemplate } = proof;
  return (
    <ScrollView
      key={graphic.template.purpose}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -layout.gutter, flexGrow: 0 }}
      contentContainerStyle={{ paddingHorizontal: layout.gutter }}
    >
      <Row role="radiogroup" aria-label={t("studio.template")} gap={4} align="flex-start">
        {templates.map((template, index) => (
          <Thumbnail
            key={template.id}
            {...{ engine, scene, template, index }}
            selected={template === graphic.template}
            leadsStyle={templates.find(({ style }) => style === template.style) === template}
            onPress={() => chooseTemplate(template)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}
