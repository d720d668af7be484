import type { Transaction } from "./database";

export async function dropTeam({ sql, announce }: Transaction, teamId: string): Promise<void> {
  for (const table of ["records", "replaced_edits", "links"]) {
    await sql.run(`DELETE FROM ${table} WHERE team_id = ?`, [teamId]);
  }
  announce({ records: [], forgottenTeamId: teamId });
}
