import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export const systemFiles = {
  async share(name, text) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, {
      mimeType: "application/json",
      UTI: "public.json",
    });
  },

  // Mail and chat apps often mislabel JSON, so the picker takes any type.
  // Resolves to null when the user cancels.
  async pick() {
    const { result } = await File.pickFileAsync({ multipleFiles: false });
    return result;
  },
};
