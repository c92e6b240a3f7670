import { Platform, Share } from "react-native";
import { getApiUrl } from "@/lib/api/api-url";
import type { SharedLink, ShareOutcome } from "./shared-link";

/** Opens the share sheet with a link to the web app, which the API's server also serves. */
export async function shareLink({ path, title }: SharedLink): Promise<ShareOutcome> {
  const url = getApiUrl().replace(/\/api$/, "") + path;
  // Android ignores `url`, so there it goes in the message.
  const content =
    Platform.OS === "ios" ? { message: title, url } : { title, message: `${title}\n${url}` };
  await Share.share(content, { subject: title });
  return "offered";
}
