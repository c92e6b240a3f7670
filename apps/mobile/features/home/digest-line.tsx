import { shortenPersonName, type AthleteRow } from "@set-a-set/domain";
import { Disclosure, Icon, Text, XStack, YStack } from "@set-a-set/ui";
import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AthleteListRow } from "@/components/athlete-list-row";
import { PagedRows } from "@/components/paged-rows";

const SUMMARY_ENTRY_COUNT = 2;

interface DigestEntry {
  athlete: AthleteRow;
  /** Follows the athlete's name in the summary. */
  detail: ReactNode;
  /** The figure and caption of the athlete's row. */
  figure?: ReactNode;
  caption?: string;
}

interface DigestLineProps {
  icon: LucideIcon;
  title: string;
  entries: DigestEntry[];
}

function renderEntry({ athlete, figure, caption }: DigestEntry): ReactNode {
  const captionText = caption && (
    <Text variant="caption" muted>
      {caption}
    </Text>
  );
  return (
    <AthleteListRow key={athlete.id} athlete={athlete} figure={figure} caption={captionText} />
  );
}

/** Names the first athletes of `entries`, and lists all of them when it is expanded. */
export function DigestLine({ icon, title, entries }: DigestLineProps): ReactNode {
  const { t } = useTranslation("home");
  if (entries.length === 0) return null;
  const remainder = entries.length - SUMMARY_ENTRY_COUNT;

  return (
    <Disclosure
      summary={
        <>
          <Icon icon={icon} color="accent" />
          <YStack flex={1}>
            <XStack gap="$2">
              <Text variant="caption" muted flex={1}>
                {title}
              </Text>
              {remainder > 0 && (
                <Text variant="caption" muted>
                  {t("digest.remainder", { remainder })}
                </Text>
              )}
            </XStack>
            {entries.slice(0, SUMMARY_ENTRY_COUNT).map(({ athlete, detail }) => (
              <XStack key={athlete.id} gap="$2">
                <Text variant="small" strong flex={1}>
                  {shortenPersonName(athlete.name)}
                </Text>
                <Text variant="small" fontWeight="700" numeric>
                  {detail}
                </Text>
              </XStack>
            ))}
          </YStack>
        </>
      }
    >
      <PagedRows items={entries} renderRow={renderEntry} />
    </Disclosure>
  );
}
