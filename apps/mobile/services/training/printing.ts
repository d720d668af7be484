import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareFile } from "@/services/files";

/** In points. iOS ignores the document's own page margins, and Android these. */
const A4 = { width: 595, height: 842, margins: { top: 34, right: 40, bottom: 34, left: 40 } };

/** Makes an A4 PDF of a document and opens the share sheet. `name` has no extension. */
export async function sharePdf(html: string, name: string): Promise<void> {
  const printed = new File((await printToFileAsync({ html, ...A4 })).uri);
  const content = await printed.bytes();
  printed.delete();
  await shareFile({ name: `${name}.pdf`, mimeType: "application/pdf", content });
}
