export function memoryCodes() {
  const codes = new Map();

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
      const sentTimes = codes.get(email)?.sentTimes ?? [];
      if (sentTimes[0] > pauseStart || sentTimes[maxPerDay - 1] > dayStart) {
        return false;
      }
      codes.set(email, {
        codeHash,
        expiresAt,
        tries: 0,
        sentTimes: [sentAt, ...sentTimes],
      });
      return true;
    },

    async refundCode(email, codeHash) {
      const code = codes.get(email);
      if (code.codeHash !== codeHash || code.tries > 0) return;
      code.codeHash = null;
      code.sentTimes.shift();
    },

    async spendTry({ email, codeHash, now, maxTries }) {
      const code = codes.get(email);
      if (!code?.codeHash || code.expiresAt <= now) return "wrong";
      if (code.tries >= maxTries) return "exhausted";
      code.tries += 1;
      if (code.codeHash !== codeHash) return "wrong";
      code.codeHash = null;
      return "matched";
    },

    async forgetCodesExpiredBefore(time) {
      for (const [email, { expiresAt }] of codes) {
        if (expiresAt < time) codes.delete(email);
      }
    },
  };
}
