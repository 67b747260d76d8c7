const TOKEN_KEY = "sessionToken";

// A browser has no keychain, share sheet or system file picker.
export const browserServices = {
  tokenVault: {
    get: async () => localStorage.getItem(TOKEN_KEY),
    set: async (token) => localStorage.setItem(TOKEN_KEY, token),
    remove: async () => localStorage.removeItem(TOKEN_KEY),
  },

  files: {
    async share(name, text) {
      const link = document.createElement("a");
      link.href = URL.createObjectURL(new Blob([text]));
      link.download = name;
      link.click();
    },
    pick: () =>
      new Promise((resolve) => {
        const input = document.createElement("input");
        input.type = "file";
        input.onchange = () => resolve(input.files[0]);
        input.oncancel = () => resolve(null);
        input.click();
      }),
  },
};
