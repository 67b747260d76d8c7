export function accountQueries({ query }) {
  return {
    async createSession(email, tokenHash, now) {
      const [{ userId }] = await query(
        `WITH account AS (
           INSERT INTO users (email) VALUES ($1)
           ON CONFLICT (email) DO UPDATE SET email = $1 RETURNING id
         )
         INSERT INTO sessions SELECT $2, id, $3 FROM account
         RETURNING user_id AS "userId"`,
        [email, tokenHash, now],
      );
      return userId;
    },

    async findSession(tokenHash) {
      const [session] = await query(
        `SELECT user_id AS "userId", last_used_at AS "lastUsedAt"
         FROM sessions WHERE token_hash = $1`,
        [tokenHash],
      );
      return session;
    },

    async touchSession(tokenHash, now) {
      await query(
        "UPDATE sessions SET last_used_at = $2 WHERE token_hash = $1",
        [tokenHash, now],
      );
    },

    async deleteSession(tokenHash) {
      await query("DELETE FROM sessions WHERE token_hash = $1", [tokenHash]);
    },

    async deleteUser(userId) {
      await query("DELETE FROM users WHERE id = $1", [userId]);
    },
  };
}
