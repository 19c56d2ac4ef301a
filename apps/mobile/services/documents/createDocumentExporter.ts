import { PAGE_LAYOUT } from "@paytide/shared";
import { Directory, File, Paths } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { z } from "zod";

import {
  FILE_TYPES,
  getFileName,
  type DocumentExporter,
  type ExportFile,
} from "./DocumentExporter";

/** Expo rejects when the user closes the directory picker (iOS, Android) or iOS's print preview. */
const cancellationSchema = z.object({
  code: z.enum(["ERR_FILE_PICKING_CANCELLED", "ERR_PICKER_CANCELLED", "ERR_PRINT_INCOMPLETE"]),
});

export function createDocumentExporter(): DocumentExporter {
  // Another app can still be reading a file after the share sheet closes, so shared files are
  // deleted at the next launch.
  const cacheDirectory = new Directory(Paths.cache, "exports");
  if (cacheDirectory.exists) {
    cacheDirectory.delete();
  }

  function writeCacheFile(file: ExportFile): string {
    const cacheFile = new File(cacheDirectory, getFileName(file));
    cacheFile.create({ intermediates: true, overwrite: true });
    cacheFile.write(file.content);
    return cacheFile.uri;
  }

  return {
    printPdf,
    saveFile,
    async shareFile(file) {
      await shareAsync(writeCacheFile(file), FILE_TYPES[file.format]);
    },
    async previewPdf(file) {
      await printAsync({ uri: writeCacheFile(file) }).catch(ignoreCancellation);
    },
    readFile: (url) => new File(url).bytes(),
  };
}

async function printPdf(html: string): Promise<Uint8Array> {
  // Without `textZoom`, Android's web view scales the text by the phone's font size setting.
  const { uri } = await printToFileAsync({ html, ...PAGE_LAYOUT, textZoom: 100 });
  const printedFile = new File(uri);
  const bytes = await printedFile.bytes();
  printedFile.delete();
  return bytes;
}

async function saveFile(file: ExportFile): Promise<"saved" | "cancelled"> {
  const directory = await Directory.pickDirectoryAsync().catch(ignoreCancellation);
  if (directory === null) {
    return "cancelled";
  }
  const { mimeType } = FILE_TYPES[file.format];
  const savedFile = directory.createFile(findUnusedName(directory, file), mimeType);
  try {
    savedFile.write(file.content);
  } catch (error) {
    savedFile.delete();
    throw error;
  }
  return "saved";
}

/** On iOS, `createFile` throws for a name that exists. */
function findUnusedName(directory: Directory, file: ExportFile): string {
  const usedNames = new Set(directory.list().map((entry) => entry.name));
  let copyNumber = 1;
  while (usedNames.has(getFileName(file, copyNumber))) {
    copyNumber++;
  }
  return getFileName(file, copyNumber);
}

function ignoreCancellation(error: unknown): null {
  if (cancellationSchema.safeParse(error).success) {
    return null;
  }
  throw error;
}
