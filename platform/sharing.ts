import { Directory, File, Paths } from "expo-file-system";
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
  /** `shareFile` leaves its file in the cache, because the receiving app can read it later. */
  removeSharedFiles: () => void;
}

export function createSharingAdapter(): SharingAdapter {
  const directory = new Directory(Paths.cache, "shared");
  return {
    shareText: async (text) => {
      await Share.share({ message: text });
    },
    shareFile: async ({ name, mimeType, content }) => {
      const file = new File(directory, name);
      file.create({ intermediates: true, overwrite: true });
      file.write(content);
      await shareAsync(file.uri, { mimeType });
    },
    removeSharedFiles: () => {
      if (directory.exists) directory.delete();
    },
  };
}
