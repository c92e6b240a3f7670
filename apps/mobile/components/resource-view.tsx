import type { Resource } from "@set-a-set/api-client";
import { Button, EmptyState, ListSkeleton, View } from "@set-a-set/ui";
import CircleSlash from "lucide-react-native/icons/circle-slash";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useDeferredValue, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { HomeButton } from "./home-button";

interface ResourceViewProps<Data> {
  resource: Resource<Data>;
  /** The shape of the content while it loads. */
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders `children` once `resource` has data, and its loading or failed state until then. */
export function ResourceView<Data>({
  resource,
  skeleton = <ListSkeleton />,
  children,
}: ResourceViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  // Data arrives in a synchronous render, so the content mounts in a deferred one after it.
  const deferredStatus = useDeferredValue(resource.status);
  const status = resource.status === "ready" ? deferredStatus : resource.status;
  switch (status) {
    case "ready":
      return resource.status === "ready" && children(resource.data);
    case "restoring":
      return null;
    case "loading":
      return (
        <View role="progressbar" aria-label={t("status.loading")}>
          {skeleton}
        </View>
      );
    case "not-found":
      return (
        <EmptyState
          icon={CircleSlash}
          title={t("status.notFound.title")}
          description={t("status.notFound.description")}
        >
          <HomeButton />
        </EmptyState>
      );
    case "offline":
    case "failed":
      return (
        <EmptyState
          icon={status === "offline" ? WifiOff : CloudAlert}
          title={t(`status.${status}.title`)}
          description={t(`status.${status}.description`)}
        >
          <Button
            variant="primary"
            label={t("actions.retry")}
            onPress={() => void resource.refresh()}
          />
        </EmptyState>
      );
  }
}
