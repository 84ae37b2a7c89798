import { reloadAppAsync } from "expo";
import type { ComponentProps } from "react";
import type { StartupProblem } from "@/stores/startupStore";
import Message from "./Message";

const MESSAGES: Record<StartupProblem, ComponentProps<typeof Message>> = {
  openElsewhere: {
    icon: "tab",
    title: "Your journal is open in another tab",
    detail: "Close that tab and it will open here.",
  },
  newer: {
    icon: "update",
    title: "This journal was saved by a newer version of the app",
    detail: "Update the app to open it. Nothing has been changed.",
  },
  failed: {
    icon: "alert-circle-outline",
    title: "Your journal could not be opened",
    detail: "Nothing has been changed. Check that the device has free storage.",
    onRetry: () => void reloadAppAsync(),
  },
};

interface StartupMessageProps {
  problem: StartupProblem;
}

export default function StartupMessage({ problem }: StartupMessageProps) {
  return <Message {...MESSAGES[problem]} />;
}
