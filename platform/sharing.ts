import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

export interface SharedFile {
  name: string;
  mimeType: string;
  content: string;
}

export interface SharingAdapter {
  shareText: (text: string) => Promise<void>;
  shareFile: (file: SharedFile) => Promise<void>;
}

export function createSharingAdapter(): SharingAdapter {
  return {
    shareText: async (text) => {
      await Share.share({ message: text });
    },
    shareFile: async ({ name, mimeType, content }) => {
      const file = new File(Paths.cache, name);
      file.create({ overwrite: true });
      file.write(content);
      await shareAsync(file.uri, { mimeType });
    },
  };
}
