import { expect, test } from "vitest";
import { renderProfilePage } from "../test/markup";
import { createTestClient } from "../test/test-client";
import { readProfile } from "./profile-reader";

function readProfileNamed(listName: string, profileName: string) {
  const { client } = createTestClient(() => renderProfilePage({ name: profileName }));
  return readProfile(client, { id: 7, name: listName });
}

test.each([
  ["JOAO SILVA", "JOÃO PEDRO DA SILVA"],
  ["JOÃO PEDRO DA SILVA", "JOÃO SILVA"],
  ["JOÃO P. SILVA", "JOÃO PEDRO DA SILVA"],
  ["JOÃO", "JOÃO SILVA"],
])("accepts the list's %j for the profile's %j", async (listName, name) => {
  expect(await readProfileNamed(listName, name)).toMatchObject({ name });
});

test("refuses the profile of someone else", async () => {
  await expect(readProfileNamed("JOÃO SILVA", "JOÃO REIS")).rejects.toThrow(
    "differs from the name",
  );
});
