import type { Fonts, Translate } from "@coach/graphics";
import anton from "@expo-google-fonts/anton/400Regular/Anton_400Regular.ttf";
import archivo from "@expo-google-fonts/archivo-black/400Regular/ArchivoBlack_400Regular.ttf";
import serif from "@expo-google-fonts/dm-serif-display/400Regular/DMSerifDisplay_400Regular.ttf";
import italic from "@expo-google-fonts/dm-serif-display/400Regular_Italic/DMSerifDisplay_400Regular_Italic.ttf";
import outfit from "@expo-google-fonts/outfit/600SemiBold/Outfit_600SemiBold.ttf";
import { i18n } from "@/lib/i18n";
import { readAsset } from "./assets";

/** The templates with their fonts. Elsewhere the app imports only types from them, which keeps them out of start-up. */
export type Engine = typeof import("@coach/graphics") & { fonts: Fonts; t: Translate };

let loading: Promise<Engine> | undefined;
let loaded: Engine | undefined;

async function readFonts<Name extends string>(assets: Record<Name, number>): Promise<Record<Name, ArrayBuffer>> {
  const files = Object.entries<number>(assets).map(async ([name, asset]) => [name, await readAsset(asset)]);
  return Object.fromEntries(await Promise.all(files));
}

async function createEngine(): Promise<Engine> {
  const [graphics, files] = await Promise.all([
    import("@coach/graphics"),
    readFonts({ anton, archivo, serif, italic, outfit }),
  ]);
  loaded = { ...graphics, fonts: graphics.createFonts(files), t: i18n.t as Translate };
  return loaded;
}

export function loadedEngine(): Engine | undefined {
  return loaded;
}

/** After a failure, the next call tries again. */
export function loadEngine(): Promise<Engine> {
  loading ??= createEngine().catch((error) => {
    loading = undefined;
    throw error;
  });
  return loading;
}
