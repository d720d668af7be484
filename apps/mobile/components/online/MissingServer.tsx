import type { ReactElement } from "react";
import { ServerRow } from "@/components/sync/ServerRow";
import { Card } from "@/components/ui/Card";
import { useAppSelector } from "@/store/hooks";
import { selectServer } from "@/store/slices/sync";

/** On a phone that knows no server yet, the place to name one. */
export function MissingServer(): ReactElement | null {
  if (useAppSelector(selectServer)) return null;
  return (
    <Card list>
      <ServerRow />
    </Card>
  );
}
