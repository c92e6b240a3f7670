import { Column } from "@set-a-set/ui";
import { useImperativeHandle, useRef, type ReactNode, type Ref } from "react";
import { ScrollView, View } from "react-native";
import { useScreenScrollProps } from "./use-screen-scroll-props";

const SCROLL_MARGIN = 8;

export interface ScreenScrollHandle {
  /** Scrolls `target`, a descendant, to the top of the screen. */
  scrollToView: (target: View) => void;
}

interface ScreenScrollProps {
  children: ReactNode;
  ref?: Ref<ScreenScrollHandle>;
}

/** A screen's scrolling body: a centred column with the page gutter. */
export function ScreenScroll({ children, ref }: ScreenScrollProps): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  useImperativeHandle(ref, () => ({
    scrollToView: (target) => {
      if (!content.current) return;
      target.measureLayout(content.current, (_left, top) => {
        scrollView.current?.scrollTo({ y: top - SCROLL_MARGIN });
      });
    },
  }));

  return (
    <ScrollView ref={scrollView} {...useScreenScrollProps()}>
      <View ref={content} collapsable={false}>
        <Column paddingHorizontal="$4" paddingTop="$2" gap="$5">
          {children}
        </Column>
      </View>
    </ScrollView>
  );
}
