import type { WinLossRecord } from "@set-a-set/domain";
import { Badge, type BadgeTone, type TextProps } from "@set-a-set/ui";
import type { ReactNode } from "react";
import { formatRecord } from "@/lib/language/formatters";

function getRecordTone({ wins, losses }: WinLossRecord): BadgeTone {
  if (wins === losses) return "neutral";
  return wins > losses ? "win" : "loss";
}

export function RecordBadge({
  record,
  ...props
}: TextProps & { record: WinLossRecord }): ReactNode {
  return (
    <Badge tone={getRecordTone(record)} {...props}>
      {formatRecord(record)}
    </Badge>
  );
}
