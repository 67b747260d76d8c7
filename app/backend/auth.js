export function createAuth(api, storage) {
  return {
    requestCode: (email) =>
      api("POST", "/auth/request-code", { body: { email } }),

    async signIn({ email, code }) {
      const { token, userId } = await api("POST", "/auth/verify", {
        body: { email, code },
      });
      await storage.account.startSession({ userId, email, token });
    },

    // Works offline too. A token that the server was not told about lapses.
    async signOut() {
      const session = await storage.account.getSession();
      if (!session) return;
      await storage.account.endSession(session.epoch);
      api("POST", "/auth/signout", { token: session.token }).catch(() => {});
    },

    async deleteAccount() {
      const session = await storage.account.getSession();
      try {
        await api("DELETE", "/account", { token: session?.token });
      } catch (error) {
        if (error.status === 401) {
          await storage.account.endSession(session?.epoch);
        }
        throw error;
      }
      await storage.account.forgetDeletedAccount(session.epoch);
    },
  };
}
