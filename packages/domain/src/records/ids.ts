// Ids that two devices would both create are derived, so that sync merges them instead of doubling them.

export function attendanceId(eventId: string, playerId: string): string {
  return `${eventId}:${playerId}`;
}

export function opponentId(name: string): string {
  return name.normalize("NFC").trim().toLowerCase().replace(/\s+/g, " ");
}
