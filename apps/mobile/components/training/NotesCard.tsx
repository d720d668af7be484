import type { ReactElement } from "react";
import { Card } from "@/components/ui/Card";
import { TextField } from "@/components/ui/TextField";
import type { useAutosavedText } from "@/hooks/training/useAutosavedText";
import { useCanEdit } from "@/hooks/useTeam";

interface NotesCardProps {
  label: string;
  example: string;
  text: ReturnType<typeof useAutosavedText>;
}

export function NotesCard({ label, example, text }: NotesCardProps): ReactElement {
  const canEdit = useCanEdit();
  return (
    <Card>
      <TextField
        multiline
        label={label}
        placeholder={canEdit ? example : undefined}
        maxLength={4000}
        readOnly={!canEdit}
        {...text}
      />
    </Card>
  );
}
