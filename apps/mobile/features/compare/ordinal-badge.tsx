import { Badge } from "@set-a-set/ui";
import type { ReactNode } from "react";
import type { ComparedAthlete } from "./use-compared-athletes";

export function OrdinalBadge({ column }: { column: ComparedAthlete }): ReactNode {
  return (
    <Badge
      minWidth={24}
      paddingHorizontal={0}
      borderRadius={12}
      color="$surface"
      backgroundColor={`$${column.color}`}
    >
      {column.ordinal}
    </Badge>
  );
}
