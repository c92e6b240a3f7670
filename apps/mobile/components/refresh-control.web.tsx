import { useRef, useState, type ReactNode, type TouchEvent } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View, type RefreshControlProps } from "react-native";

const TRIGGER_DISTANCE = 96;
const INDICATOR_HEIGHT = 48;

/** react-native-web's RefreshControl is inert. `children` is the scroll view that this one wraps. */
export function RefreshControl({
  refreshing,
  onRefresh,
  tintColor,
  children,
}: RefreshControlProps): ReactNode {
  const { t } = useTranslation();
  const touchStart = useRef<{ x: number; y: number }>(null);
  const [progress, setProgress] = useState(0);

  function handleTouchStart({ currentTarget, target, touches }: TouchEvent): void {
    const scrollView = currentTarget.lastElementChild;
    const touch = touches[0];
    // React also bubbles the touches of a modal, which is outside the scroll view in the DOM.
    const isAtTop =
      target instanceof Node && scrollView?.contains(target) && scrollView.scrollTop <= 0;
    touchStart.current = touch && isAtTop ? { x: touch.clientX, y: touch.clientY } : null;
  }

  function handleTouchMove({ touches }: TouchEvent): void {
    const touch = touches[0];
    if (!touch || !touchStart.current) return;
    const distance =
      touch.clientY - touchStart.current.y - Math.abs(touch.clientX - touchStart.current.x);
    setProgress(Math.min(Math.max(distance / TRIGGER_DISTANCE, 0), 1));
  }

  function handleTouchEnd(): void {
    if (progress === 1 && !refreshing) onRefresh?.();
    setProgress(0);
  }

  const visibleFraction = refreshing ? 1 : progress;
  return (
    <div
      style={{ display: "flex", flex: 1, flexDirection: "column", minHeight: 0 }}
      onTouchStart={handleTouchStart}
      onTouchMove={handleTouchMove}
      onTouchEnd={handleTouchEnd}
      onTouchCancel={() => setProgress(0)}
    >
      {visibleFraction > 0 && (
        <View
          style={{
            height: visibleFraction * INDICATOR_HEIGHT,
            opacity: visibleFraction,
            justifyContent: "center",
          }}
        >
          <ActivityIndicator aria-label={t("status.refreshing")} color={tintColor} />
        </View>
      )}
      {children}
    </div>
  );
}
