import { printToFileAsync } from "expo-print";
import { shareFile } from "@/services/files";
import { sharePdf } from "@/services/training/printing";

const mockFiles = new Map([["file:///print/1.pdf", Uint8Array.of(37, 80, 68, 70)]]);

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn(async () => ({ uri: "file:///print/1.pdf" })) }));
jest.mock("@/services/files", () => ({ shareFile: jest.fn() }));
jest.mock("expo-file-system", () => ({
  File: class {
    constructor(uri) {
      this.bytes = async () => mockFiles.get(uri);
      this.delete = () => mockFiles.delete(uri);
    }
  },
}));

test("check 10: on a phone the plan is printed on A4 and handed to the share sheet under its name", async () => {
  await sharePdf("<h1>Plan</h1>", "Training plan 2027-01-14");

  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: "<h1>Plan</h1>", width: 595, height: 842 }),
  );
  expect(shareFile).toHaveBeenCalledWith({
    name: "Training plan 2027-01-14.pdf",
    mimeType: "application/pdf",
    content: Uint8Array.of(37, 80, 68, 70),
  });
  expect(mockFiles.size).toBe(0);
});
