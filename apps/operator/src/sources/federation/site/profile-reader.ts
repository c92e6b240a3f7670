import { splitWords } from "@set-a-set/domain";
import { parseProfilePage, type ProfilePage } from "../parsers/profile-page";
import { UnexpectedReplyError } from "../site-error";
import type { SiteClient } from "./site-client";

export interface ListedAthlete {
  id: number;
  name: string;
}

/** Either name may be the shortened one, and a word may be shortened to its initial. */
function isShortFormOf(shortName: string, fullName: string): boolean {
  const fullWords = splitWords(fullName);
  return splitWords(shortName).every((word) =>
    fullWords.some((fullWord) => fullWord.startsWith(word)),
  );
}

export function readProfile(client: SiteClient, athlete: ListedAthlete): Promise<ProfilePage> {
  const path = `/iUI/Site/RatingResultadoDetalhe?Associado=${athlete.id}&Rating=-&Colocacao=-&Pontos=-`;
  return client.retryUnexpectedReply(async () => {
    const profile = parseProfilePage(await client.fetchText({ kind: "profile", path }));
    // A profile shows no number, so the name is the only evidence of whose it is.
    if (!isShortFormOf(athlete.name, profile.name) && !isShortFormOf(profile.name, athlete.name)) {
      throw new UnexpectedReplyError("profile name differs from the name on the rating list");
    }
    return profile;
  });
}
