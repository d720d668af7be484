import type { ReactElement, ReactNode } from "react";
import { layout } from "@/constants/theme";
import { Page, type PageProps } from "./Page";
import { Row } from "./Row";
import { Text } from "./Text";

interface TabScreenProps extends PageProps {
  /** A string, or a control of the screen's own. */
  title: ReactNode;
  actions?: ReactNode;
}

/** One of the five tabs: a large title over a page that stays clear of the floating tab bar. */
export function TabScreen({ title, actions, ...page }: TabScreenProps): ReactElement {
  const header = (
    <Row spread style={{ minHeight: layout.target }}>
      {typeof title === "string" ? (
        <Text role="heading" aria-level={1} variant="title">
          {title}
        </Text>
      ) : (
        title
      )}
      <Row gap={8}>{actions}</Row>
    </Row>
  );
  return <Page header={header} clearance={layout.tabBarHeight + 8} {...page} />;
}
