import { Text } from "@set-a-set/ui";
import type { ComponentProps, ReactNode } from "react";
import { AthleteListRow } from "@/components/athlete-list-row";
import { ChangeIndicator } from "@/components/change-indicator";

type MoverRowProps = Omit<ComponentProps<typeof AthleteListRow>, "figure" | "caption">;

/** An athlete's row with the week's change as its figure, over the new rating. */
export function MoverRow({ athlete, ...props }: MoverRowProps): ReactNode {
  return (
    <AthleteListRow
      athlete={athlete}
      {...props}
      figure={<ChangeIndicator change={athlete.weeklyChange} variant="heading" fontWeight="700" />}
      caption={
        <Text variant="caption" muted numeric>
          {athlete.rating}
        </Text>
      }
    />
  );
}
