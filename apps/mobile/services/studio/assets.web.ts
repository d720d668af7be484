import { Asset } from "expo-asset";

export async function readAsset(moduleId: number): Promise<ArrayBuffer> {
  const response = await fetch(Asset.fromModule(moduleId).uri);
  if (!response.ok) throw new Error(`${response.url} answered ${response.status}`);
  return response.arrayBuffer();
}
