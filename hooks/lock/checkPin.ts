import type { PinResult } from "@/stores/lockStore";
import { appStores } from "@/stores/startupStore";
import type { PinRefusal } from "./usePinEntry";

export const KEYSTORE_TROUBLE = "The keystore could not be reached.";

const REFUSALS: Record<PinResult, PinRefusal> = {
  right: null,
  wrong: "Wrong PIN.",
  waiting: "Wait before trying again.",
  error: `${KEYSTORE_TROUBLE} Try again.`,
};

export async function checkPin(pin: string): Promise<PinRefusal> {
  return REFUSALS[await appStores().lock.getState().check(pin)];
}
