// Takes the place of the device's cloud in the test build, and reaches the stand-in in the test process.
import { CloudError } from "@/types/cloud";

const call =
  (name) =>
  async (...request) => {
    const { value, error } = await globalThis.callCloudStandIn(name, request);
    if (error) throw new CloudError(error.failure, error.retryAfterMs);
    return value;
  };

export const deviceCloud = {
  identityAvailable: call("identityAvailable"),
  listChanges: call("listChanges"),
  get: call("get"),
  put: call("put"),
  remove: call("remove"),
};
