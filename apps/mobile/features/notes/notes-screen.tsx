import { collapseWhitespace, createTextMatcher } from "@set-a-set/domain";
import { Button, Column, EmptyState } from "@set-a-set/ui";
import { Link } from "expo-router";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import SearchX from "lucide-react-native/icons/search-x";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/screen";
import { ScreenList } from "@/components/screen-list";
import { SearchBox } from "@/components/search-box";
import { useSearchText } from "@/features/search/use-search-text";
import { useNotes, type NamedAthlete, type Note } from "@/lib/records";
import { NoteCard } from "./note-card";
import { NoteSheet } from "./note-sheet";

function searchNotes(notes: Note[], query: string): Note[] {
  const matchesQuery = createTextMatcher(query);
  return notes.filter(({ athleteId, name, text }) =>
    matchesQuery(collapseWhitespace([athleteId, name, text].join(" "))),
  );
}

export function NotesScreen(): ReactNode {
  const { t } = useTranslation("notes");
  const notes = useNotes();
  const [text, setText] = useState("");
  const [editedAthlete, setEditedAthlete] = useState<NamedAthlete | null>(null);
  const results = searchNotes(notes, useSearchText(text));

  function renderEmptyState(): ReactNode {
    if (notes.length > 0) {
      return (
        <EmptyState
          icon={SearchX}
          title={t("noMatch.title")}
          description={t("noMatch.description")}
        />
      );
    }
    return (
      <EmptyState icon={NotebookPen} title={t("empty.title")} description={t("empty.description")}>
        <Link href="/search" dismissTo asChild>
          <Button variant="primary" label={t("empty.action")} />
        </Link>
      </EmptyState>
    );
  }

  return (
    <Screen title={t("title")}>
      {notes.length > 0 && (
        <Column paddingHorizontal="$4" paddingVertical="$2">
          <SearchBox label={t("search")} value={text} onChangeText={setText} />
        </Column>
      )}
      <ScreenList
        data={results}
        keyExtractor={(note) => note.athleteId}
        renderItem={(note) => <NoteCard note={note} onEdit={setEditedAthlete} />}
        footer={results.length === 0 && renderEmptyState()}
      />
      {editedAthlete && (
        <NoteSheet athlete={editedAthlete} onClose={() => setEditedAthlete(null)} />
      )}
    </Screen>
  );
}
