import {
  shortenPersonName,
  type AthleteRow,
  type HeadToHead,
  type MeetingsRow,
} from "@set-a-set/domain";
import { Section, Text, Touchable } from "@set-a-set/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RouteLink } from "@/components/route-link";
import { RecordBadge } from "@/features/matchup/record-badge";
import { formatRecord } from "@/lib/language/formatters";
import { getHeadToHeadHref } from "@/lib/routing/hrefs";
import { ComparisonTable, TableCell, TableRow } from "./comparison-table";
import { OrdinalBadge } from "./ordinal-badge";
import type { ComparedAthlete } from "./use-compared-athletes";

interface MeetingsLinkProps {
  athlete: AthleteRow;
  opponent: AthleteRow;
  meetings: HeadToHead | undefined;
}

function MeetingsLink({ athlete, opponent, meetings }: MeetingsLinkProps): ReactNode {
  const { t } = useTranslation(["compare", "matchup"]);
  const hasMet = meetings !== undefined && meetings.matches.length > 0;
  const emptyLabel = t(meetings ? "matchup:neverMet" : "figures.none");
  const record = hasMet ? formatRecord(meetings) : emptyLabel;
  return (
    <RouteLink href={getHeadToHeadHref(athlete.id, opponent.id)}>
      <Touchable
        aria-label={t("meetings.cell", { name: athlete.name, opponent: opponent.name, record })}
        width="92%"
        maxWidth={76}
      >
        {hasMet ? (
          <RecordBadge record={meetings} paddingHorizontal={0} paddingVertical="$2" />
        ) : (
          <Text variant="small" muted textAlign="center">
            {meetings ? "—" : "?"}
          </Text>
        )}
      </Touchable>
    </RouteLink>
  );
}

interface MeetingsSectionProps {
  columns: readonly ComparedAthlete[];
  rows: readonly MeetingsRow[];
}

export function MeetingsSection({ columns, rows }: MeetingsSectionProps): ReactNode {
  const { t } = useTranslation("compare", { keyPrefix: "meetings" });
  const haveNeverMet = rows.every((row, rowIndex) =>
    row.every(
      (meetings, columnIndex) => columnIndex === rowIndex || meetings?.matches.length === 0,
    ),
  );
  if (haveNeverMet) {
    return (
      <Section title={t("title")}>
        <Text variant="small" muted>
          {t("none")}
        </Text>
      </Section>
    );
  }
  return (
    <Section title={t("title")}>
      <ComparisonTable label={t("title")} columns={columns}>
        {columns.map((row, rowIndex) => (
          <TableRow
            key={row.athlete.id}
            header={
              <>
                <OrdinalBadge column={row} />
                <Text variant="small" strong flex={1}>
                  {shortenPersonName(row.athlete.name)}
                </Text>
              </>
            }
          >
            {columns.map(({ athlete: opponent }, columnIndex) => (
              <TableCell key={opponent.id}>
                {columnIndex !== rowIndex && (
                  <MeetingsLink
                    athlete={row.athlete}
                    opponent={opponent}
                    meetings={rows[rowIndex]?.[columnIndex]}
                  />
                )}
              </TableCell>
            ))}
          </TableRow>
        ))}
      </ComparisonTable>
      <Text variant="caption" muted>
        {t("legend")}
      </Text>
    </Section>
  );
}
