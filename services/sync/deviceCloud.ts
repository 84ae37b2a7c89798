import JournalCloud from "@/modules/journal-cloud";
import type { CloudStore } from "@/types/cloud";
import { createCloudKitStore } from "./cloudKitStore";

// Null on Android and in browsers.
export const deviceCloud: CloudStore | null =
  JournalCloud && createCloudKitStore(JournalCloud);
