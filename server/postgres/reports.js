export function reportQueries({ query }) {
  return {
    async addReport({ id, body, receivedAt }) {
      await query(
        "INSERT INTO reports (id, body, received_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING",
        [id, body, receivedAt],
      );
    },

    newestReports: (limit) =>
      query(
        `SELECT id, body, received_at AS "receivedAt" FROM reports
         ORDER BY received_at DESC LIMIT $1`,
        [limit],
      ),
  };
}
