import type { CloudStore } from "@/types/cloud";

const SLOW_REPLY_MS = 8000;

// The same cloud, reporting when a reply is overdue and again when it comes.
export function watchPace(
  cloud: CloudStore,
  onPace: (isSlow: boolean) => void,
): CloudStore {
  function watch<Reply>(reply: Promise<Reply>): Promise<Reply> {
    let isSlow = false;
    const timer = setTimeout(() => {
      isSlow = true;
      onPace(true);
    }, SLOW_REPLY_MS);
    return reply.finally(() => {
      clearTimeout(timer);
      if (isSlow) onPace(false);
    });
  }
  return {
    identityAvailable: () => watch(cloud.identityAvailable()),
    listChanges: (since) => watch(cloud.listChanges(since)),
    get: (date) => watch(cloud.get(date)),
    put: (...request) => watch(cloud.put(...request)),
    remove: (...request) => watch(cloud.remove(...request)),
  };
}
