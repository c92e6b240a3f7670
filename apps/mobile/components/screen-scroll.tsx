import { Column } from "@set-a-set/ui";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { useScreenScrollProps } from "./use-screen-scroll-props";

/** A screen's scrolling body: a centred column with the page gutter. */
export function ScreenScroll({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView {...useScreenScrollProps()}>
      <Column paddingHorizontal="$4" paddingTop="$2" gap="$5">
        {children}
      </Column>
    </ScrollView>
  );
}
