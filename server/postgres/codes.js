// Each limit is checked in the statement that spends it. Reading first and
// writing after would let parallel requests all through.
export function codeQueries({ query }) {
  return {
    async issueCode({
      email,
      codeHash,
      sentAt,
      expiresAt,
      pauseStart,
      dayStart,
      maxPerDay,
    }) {
      const rows = await query(
        `INSERT INTO sign_in_codes AS old (email, code_hash, expires_at, tries, sent_at)
         VALUES ($1, $2, $3, 0, ARRAY[$4::timestamptz])
         ON CONFLICT (email) DO UPDATE
           SET code_hash = $2, expires_at = $3, tries = 0,
             sent_at = ($4::timestamptz || old.sent_at)[1:$7]
           WHERE coalesce(old.sent_at[1] <= $5, true)
             AND coalesce(old.sent_at[$7] <= $6, true)
         RETURNING 1`,
        [email, codeHash, expiresAt, sentAt, pauseStart, dayStart, maxPerDay],
      );
      return rows.length > 0;
    },

    // A code that was guessed at still counts, or an outage of the mail server
    // would allow endless guesses.
    async refundCode(email, codeHash) {
      await query(
        `UPDATE sign_in_codes SET code_hash = NULL, sent_at = sent_at[2:]
         WHERE email = $1 AND code_hash = $2 AND tries = 0`,
        [email, codeHash],
      );
    },

    async spendTry({ email, codeHash, now, maxTries }) {
      const live = "email = $1 AND code_hash IS NOT NULL AND expires_at > $2";
      const [spent] = await query(
        `UPDATE sign_in_codes
         SET tries = tries + 1, code_hash = nullif(code_hash, $3)
         WHERE ${live} AND tries < $4
         RETURNING code_hash IS NULL AS matched`,
        [email, now, codeHash, maxTries],
      );
      if (spent) return spent.matched ? "matched" : "wrong";
      const rows = await query(`SELECT 1 FROM sign_in_codes WHERE ${live}`, [
        email,
        now,
      ]);
      return rows.length > 0 ? "exhausted" : "wrong";
    },

    async forgetCodesExpiredBefore(time) {
      await query("DELETE FROM sign_in_codes WHERE expires_at < $1", [time]);
    },
  };
}
