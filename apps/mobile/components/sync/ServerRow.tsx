import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { hostOf } from "@/lib/sync/addresses";
import { useAppSelector } from "@/store/hooks";
import { selectServer } from "@/store/slices/sync";
import { ServerForm } from "./ServerForm";

export function ServerRow(): ReactElement {
  const { t } = useTranslation();
  const server = useAppSelector(selectServer);
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="server-outline"
        title={t("account.server.title")}
        subtitle={server ? hostOf(server) : t("account.server.none")}
        onPress={() => setOpen(true)}
      />
      <Sheet title={t("account.server.title")} open={open} onClose={() => setOpen(false)}>
        <ServerForm server={server} onDone={() => setOpen(false)} />
      </Sheet>
    </>
  );
}
