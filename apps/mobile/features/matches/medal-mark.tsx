import type { Medal } from "@set-a-set/domain";
import { Icon, View } from "@set-a-set/ui";
import Award from "lucide-react-native/icons/award";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactNode } from "react";

/** Decorative: the text beside it names the medal. */
export function MedalMark({ medal, size }: { medal: Medal; size: number }): ReactNode {
  return (
    <View padding={size * 0.2} borderRadius="$full" backgroundColor={`$${medal}`}>
      <Icon icon={medal === "gold" ? Trophy : Award} color="onMedal" size={size * 0.6} />
    </View>
  );
}
