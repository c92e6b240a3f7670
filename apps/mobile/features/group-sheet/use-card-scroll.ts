import { useRef, type RefObject } from "react";
import { Keyboard, type View } from "react-native";
import type { ScreenScrollHandle } from "@/components/screen-scroll";

/** Cards grow while their histories load, so a scroll follows its card for this long. */
const FOLLOW_DURATION_MS = 2000;

interface CardScroll {
  scrollToCard: (opponentId: string) => void;
  registerCard: (opponentId: string, card: View | null) => void;
  handleCardLayout: () => void;
}

/** Scrolls to an opponent's card, also when that card renders or moves after the press. */
export function useCardScroll(scrollView: RefObject<ScreenScrollHandle | null>): CardScroll {
  const cards = useRef(new Map<string, View | null>());
  const target = useRef<{ opponentId: string; expiresAt?: number }>(null);

  function scrollToTarget(): void {
    if (!target.current) return;
    const { opponentId, expiresAt = Date.now() + FOLLOW_DURATION_MS } = target.current;
    const card = cards.current.get(opponentId);
    if (!card || Date.now() > expiresAt) return;
    target.current = { opponentId, expiresAt };
    scrollView.current?.scrollToView(card);
  }

  return {
    scrollToCard: (opponentId) => {
      Keyboard.dismiss();
      target.current = { opponentId };
      scrollToTarget();
    },
    registerCard: (opponentId, card) => void cards.current.set(opponentId, card),
    handleCardLayout: scrollToTarget,
  };
}
