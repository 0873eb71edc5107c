const JSON_OBJECT_PATTERN = /^\W*\{/;
// The opaque coreModel can fill the whole start of a file.
const ROOM_PLAN_KEY_PATTERN =
  /"(coreModel|completedEdges|parentIdentifier|walls)"\s*:/;

/** Recognizes a RoomPlan JSON export from the start of its text. */
export function isRoomScan(startText: string): boolean {
  return (
    JSON_OBJECT_PATTERN.test(startText) && ROOM_PLAN_KEY_PATTERN.test(startText)
  );
}
