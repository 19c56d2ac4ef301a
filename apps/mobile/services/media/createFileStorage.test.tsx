import { Directory, File, Paths } from "expo-file-system";

import { createFileStorage } from "./createFileStorage";

const PATH = "budgets/owner/media/receipt.jpg";
const BYTES = Uint8Array.of(1, 2, 3);
const storage = createFileStorage(new Directory(Paths.document, "media"));

afterEach(() => {
  jest.restoreAllMocks();
  storage.removeDirectory("budgets");
});

it("reads back a file that was written to a new directory", async () => {
  storage.writeFile(PATH, BYTES);

  expect(await storage.readFile(PATH)).toEqual(BYTES);
});

it("lists the names inside a directory", () => {
  storage.writeFile(PATH, BYTES);

  expect(storage.listNames("budgets")).toEqual(["owner"]);
});

it("lists nothing for a missing directory", () => {
  expect(storage.listNames("budgets")).toEqual([]);
});

it("leaves no file behind when a write fails", () => {
  jest.spyOn(File.prototype, "write").mockImplementation(() => {
    throw new Error("ENOSPC");
  });

  expect(() => storage.writeFile(PATH, BYTES)).toThrow("ENOSPC");
  expect(storage.findFile(PATH)).toBeNull();
});
