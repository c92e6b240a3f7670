import { expect, test } from "./fixtures";
import { NAMED_ATHLETES } from "./named-athletes";

const { id } = NAMED_ATHLETES.noMatches;

test("a published change reaches the test's origin", async ({ backend, request }) => {
  await backend.hideAthlete(id);
  expect((await request.get(`/api/athletes/${id}`)).status()).toBe(404);
});

test("a published change leaves the shared data alone", async ({
  backend,
  sharedInstallation,
  request,
}) => {
  await backend.hideAthlete(id);
  await expect(await request.get(`${sharedInstallation.origin}/api/athletes/${id}`)).toBeOK();
});
