import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web/LoadSkiaWeb";
import canvasKitUrl from "canvaskit-wasm/bin/full/canvaskit.wasm";
import { registerRootComponent } from "expo";

// Nothing that imports Skia may run before its WebAssembly has loaded.
export async function mount(): Promise<void> {
  await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  registerRootComponent(require("./Root").default);
}
