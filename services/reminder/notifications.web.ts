import { type Reminder, REMINDER_TEXT } from "@/domain/reminderPlan";

let timer: ReturnType<typeof setTimeout> | undefined;
let handleTap: (() => void) | undefined;

export async function isAllowedToNotify(): Promise<boolean> {
  return Notification.permission === "granted";
}

export async function askToNotify(): Promise<boolean> {
  return (await Notification.requestPermission()) === "granted";
}

function show({ day }: Reminder): void {
  const notification = new Notification(REMINDER_TEXT, { tag: day });
  notification.onclick = () => {
    window.focus();
    handleTap?.();
  };
}

// A browser has no scheduler, so the open tab waits for each in turn.
export async function scheduleReminders(plan: Reminder[]): Promise<void> {
  clearTimeout(timer);
  const next = plan.find(({ at }) => +at > Date.now());
  if (!next) return;
  timer = setTimeout(() => {
    void scheduleReminders(plan.filter(({ day }) => day > next.day));
    show(next);
  }, +next.at - Date.now());
}

export function watchReminderTaps(onTap: () => void): () => void {
  handleTap = onTap;
  return () => {
    handleTap = undefined;
  };
}
