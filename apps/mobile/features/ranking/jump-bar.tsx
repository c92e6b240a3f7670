import type { StandingsFilter } from "@set-a-set/api-client";
import { Button, Column, Text, View } from "@set-a-set/ui";
import ArrowUpToLine from "lucide-react-native/icons/arrow-up-to-line";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMyStanding, type JumpTarget } from "./use-my-standing";

interface JumpBarProps {
  filter: StandingsFilter;
  /** Whether the list's first row is loaded. */
  isAtTop: boolean;
  onJump: (target: JumpTarget) => void;
}

/** A bar fixed under a list, with buttons that jump to the row of "me" and to the first row. */
export function JumpBar({ filter, isAtTop, onJump }: JumpBarProps): ReactNode {
  const { t } = useTranslation("ranking");
  const myStanding = useMyStanding(filter);
  if (isAtTop && !myStanding) return null;
  return (
    <View backgroundColor="$accentSoft">
      <Column
        flexDirection="row"
        flexWrap="wrap"
        alignItems="center"
        justifyContent="space-between"
        paddingHorizontal="$3"
      >
        {isAtTop ? (
          <Text variant="small" strong numeric flex={1} paddingLeft="$1">
            {myStanding?.isInList
              ? t("jump.myPosition", { position: myStanding.position })
              : t("jump.inAnotherList")}
          </Text>
        ) : (
          <Button
            variant="plain"
            icon={ArrowUpToLine}
            label={t("jump.toTop")}
            onPress={() => onJump({ row: undefined })}
          />
        )}
        {myStanding && (
          <Button
            variant="plain"
            icon={LocateFixed}
            label={t("jump.toMe")}
            onPress={() => onJump(myStanding.target)}
          />
        )}
      </Column>
    </View>
  );
}
