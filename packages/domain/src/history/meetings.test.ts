import { describe, expect, it } from "vitest";
import { createHistory } from "../../test/create-history";
import { createMatch } from "../../test/create-match";
import { findMeetings } from "./meetings";

const meeting = createMatch();

describe("findMeetings", () => {
  it.each(["1", "2"])("reads athlete 1's side from the history of athlete %s", (id) => {
    const otherMatch = createMatch({ athleteA: { id }, athleteB: { id: "3" } });
    const history = createHistory({ id, matches: [meeting, otherMatch] });
    expect(findMeetings([history], "1", "2")).toMatchObject({
      wins: 1,
      losses: 0,
      matches: [{ result: "W" }],
    });
  });

  it("prefers the history with more meetings", () => {
    const staleHistory = createHistory({ id: "1", matches: [meeting] });
    const freshHistory = createHistory({ id: "2", matches: [createMatch({ id: "2" }), meeting] });
    expect(findMeetings([staleHistory, freshHistory], "1", "2")?.wins).toBe(2);
  });

  it("returns undefined without a history of either athlete", () => {
    expect(findMeetings([createHistory({ id: "3" })], "1", "2")).toBeUndefined();
  });
});
