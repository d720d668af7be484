import { Asset } from "expo-asset";
import { File } from "expo-file-system";

/** The bytes of a bundled file. On Android, "downloading" copies it out of the app's package. */
export async function readAsset(moduleId: number): Promise<ArrayBuffer> {
  const { localUri, uri } = await Asset.fromModule(moduleId).downloadAsync();
  return new File(localUri ?? uri).arrayBuffer();
}
