import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { isUndoable } from "@/domain/ink/history";
import type { PageState } from "@/stores/pageStore";
import { appStores } from "@/stores/startupStore";

interface ToolBarState extends Pick<
  PageState,
  "nib" | "chooseNib" | "undo" | "redo"
> {
  isUndoable: boolean;
  isRedoable: boolean;
}

function toToolBar(state: PageState): ToolBarState {
  const { nib, chooseNib, undo, redo, history } = state;
  const isRedoable = history.undone.length > 0;
  return {
    nib,
    chooseNib,
    undo,
    redo,
    isUndoable: isUndoable(history),
    isRedoable,
  };
}

export function useToolBar(): ToolBarState {
  return useStore(appStores().page, useShallow(toToolBar));
}
