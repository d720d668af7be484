import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { eraseSharedCopies, shareFile } from "@/services/files";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

test("a shared file stays for the app that receives it, and is erased after a day", async () => {
  eraseSharedCopies();
  await shareFile({ name: "Squad.csv", mimeType: "text/csv", content: "Mia;2018-03-22" });
  const copy = new File(shareAsync.mock.calls[0][0]);
  const sharedAt = copy.lastModified;
  const now = jest.spyOn(Date, "now");

  now.mockReturnValue(sharedAt + 23 * 3_600_000);
  eraseSharedCopies();
  expect(await copy.text()).toBe("Mia;2018-03-22");

  now.mockReturnValue(sharedAt + 25 * 3_600_000);
  eraseSharedCopies();
  expect(copy.exists).toBe(false);
});
