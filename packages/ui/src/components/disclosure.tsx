import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useState, type ReactNode } from "react";
import { Icon } from "./icon";
import { ListRow } from "./list-row";

interface DisclosureProps {
  /** The content of the row. It must not hold anything pressable. */
  summary: ReactNode;
  children: ReactNode;
}

/** A full-width row that shows or hides `children` under it. */
export function Disclosure({ summary, children }: DisclosureProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ListRow aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        {summary}
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="muted" size={18} />
      </ListRow>
      {isExpanded && children}
    </>
  );
}
