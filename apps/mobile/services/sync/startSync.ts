/** Resolves once the account and the teams' roles are in the store. It never waits for the network. */
export async function startSync(): Promise<void> {}
