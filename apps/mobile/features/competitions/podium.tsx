import { shortenPersonName, type Entrant, type Medal, type Placing } from "@set-a-set/domain";
import { Icon, TableCard, Text, View, XStack, YStack } from "@set-a-set/ui";
import Trophy from "lucide-react-native/icons/trophy";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EntrantLink } from "./entrant-link";

const STEPS = {
  gold: { position: 1, minHeight: 76 },
  silver: { position: 2, minHeight: 52 },
  bronze: { position: 3, minHeight: 34 },
} as const;

function Step({ medal }: { medal: Medal }): ReactNode {
  return (
    <View
      aria-hidden
      flexGrow={medal === "gold" ? 1 : 0}
      minHeight={STEPS[medal].minHeight}
      paddingTop="$1"
      backgroundColor={`$${medal}`}
      borderTopLeftRadius="$2"
      borderTopRightRadius="$2"
    >
      <Text variant="title" color="$onMedal" textAlign="center">
        {STEPS[medal].position}
      </Text>
    </View>
  );
}

function shortenEntrantName({ id, name }: Entrant): Entrant {
  return { id, name: name && shortenPersonName(name) };
}

function Medallists({ medal, podium }: { medal: Medal; podium: readonly Placing[] }): ReactNode {
  const { t } = useTranslation("matches");
  const placings = podium.filter(({ position }) => position === STEPS[medal].position);
  if (placings.length === 0) return null;
  return (
    <YStack role="group" aria-label={t(`medal.${medal}`)} alignItems="center">
      {medal === "gold" && <Icon icon={Trophy} color="gold" size={24} />}
      {placings.map(({ entrant }, index) => (
        <EntrantLink
          key={index}
          entrant={medal === "gold" ? entrant : shortenEntrantName(entrant)}
          variant={medal === "gold" ? "title" : "caption"}
          fontWeight={medal === "gold" ? "700" : "600"}
          color="$onTable"
          textAlign="center"
        />
      ))}
    </YStack>
  );
}

/** Three steps with their medallists. Only the champion's name, which spans all three, is in full. */
export const Podium = memo(function Podium({ podium }: { podium: readonly Placing[] }): ReactNode {
  return (
    <TableCard gap="$1" paddingHorizontal="$2" paddingBottom={0}>
      <Medallists medal="gold" podium={podium} />
      <XStack gap="$1" width="100%" maxWidth={480} alignSelf="center">
        <YStack flex={4} justifyContent="flex-end" gap="$1">
          <Medallists medal="silver" podium={podium} />
          <Step medal="silver" />
        </YStack>
        <YStack flex={3}>
          <Step medal="gold" />
        </YStack>
        <YStack flex={4} justifyContent="flex-end" gap="$1">
          <Medallists medal="bronze" podium={podium} />
          <Step medal="bronze" />
        </YStack>
      </XStack>
    </TableCard>
  );
});
