// userId: who is signed in. ownerId: whose cloud this phone's maps belong to.
// epoch: goes up whenever either changes, so that late replies can be dropped.
export async function selectAccount(sql) {
  const row = await sql.getFirstAsync(
    `SELECT epoch, user_id AS userId, email, owner_id AS ownerId, cursor,
       last_sync_at AS lastSyncAt
     FROM account`,
  );
  const signedIn = row.userId !== null;
  return {
    ...row,
    signedIn,
    mustChoose: signedIn && row.userId !== row.ownerId,
  };
}

// Makes the maps as if they had never been synced.
function forgetCloud(sql) {
  return sql.execAsync(`
    DELETE FROM outbox;
    DELETE FROM conflicts;
    DELETE FROM lens_maps WHERE deleted;
    UPDATE lens_maps
      SET sync_state = 'pending', remote_version = NULL, refusal = NULL;
    UPDATE account SET epoch = epoch + 1, cursor = 0, last_sync_at = NULL;`);
}

async function handMapsToUser(sql) {
  await forgetCloud(sql);
  await sql.runAsync("UPDATE account SET owner_id = user_id");
}

// The token is read and written inside the database's queue, so it always
// belongs to the account that is read with it.
export function createAccount(database, tokenVault) {
  async function endSession(sql) {
    await sql.runAsync("UPDATE account SET epoch = epoch + 1, user_id = NULL");
    await tokenVault.remove();
  }

  const inEpoch = (epoch, work) =>
    database.write(async (sql) => {
      if ((await selectAccount(sql)).epoch === epoch) await work(sql);
    });

  return {
    get: () => database.read(selectAccount),

    // Gives the account with its token, or null when signed out. The keychain
    // outlives a reinstall and is missing from a backup: both count as that.
    getSession: () =>
      database.write(async (sql) => {
        const account = await selectAccount(sql);
        const token = await tokenVault.get();
        if (account.signedIn && token) return { ...account, token };
        if (account.signedIn || token) await endSession(sql);
        return null;
      }),

    startSession: ({ userId, email, token }) =>
      database.write(async (sql) => {
        await sql.runAsync(
          "UPDATE account SET epoch = epoch + 1, user_id = ?, email = ?",
          [userId, email],
        );
        const { ownerId, mustChoose } = await selectAccount(sql);
        const anyMap = await sql.getFirstAsync("SELECT 1 FROM lens_maps");
        if (mustChoose && !(ownerId && anyMap)) await handMapsToUser(sql);
        await tokenVault.set(token);
      }),

    endSession: (epoch) => inEpoch(epoch, endSession),

    // The owner stays on record, so the next account is asked about the maps.
    forgetDeletedAccount: (epoch) =>
      inEpoch(epoch, async (sql) => {
        await forgetCloud(sql);
        await sql.runAsync("UPDATE account SET email = NULL");
        await endSession(sql);
      }),

    copyMapsIntoAccount: () => database.write(handMapsToUser),

    removeMapsFromPhone: () =>
      database.write(async (sql) => {
        await sql.runAsync("DELETE FROM lens_maps");
        await handMapsToUser(sql);
      }),
  };
}
