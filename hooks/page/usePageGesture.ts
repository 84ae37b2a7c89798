import { useMemo } from "react";
import {
  Gesture,
  type GestureStateManager,
  type GestureTouchEvent,
  type ManualGesture,
  PointerType,
  type TouchData,
} from "react-native-gesture-handler";
import { scheduleOnRN } from "react-native-worklets";
import type { TouchPhase, TouchRouter } from "@/domain/view/touchRouter";

// Each touch's own type and pressure come from this project's patch to gesture-handler. Only a browser reports a mouse.
function route(
  router: TouchRouter,
  phase: TouchPhase,
  touches: TouchData[],
): void {
  const time = performance.now();
  for (const { id, x, y, pointerType, pressure } of touches) {
    const isPen =
      pointerType === PointerType.STYLUS || pointerType === PointerType.MOUSE;
    router.handle(phase, { id, x, y, isPen, pressure }, time);
  }
}

// One gesture claims every touch on the page and hands each to the router. Pan would average the pen with a resting palm.
function createGesture(router: TouchRouter): ManualGesture {
  const forward = (phase: TouchPhase, touches: TouchData[]) =>
    route(router, phase, touches);

  function leave(
    phase: TouchPhase,
    event: GestureTouchEvent,
    manager: GestureStateManager,
  ): void {
    "worklet";
    scheduleOnRN(forward, phase, event.changedTouches);
    if (event.numberOfTouches === 0) manager.end();
  }

  return Gesture.Manual()
    .onTouchesDown((event, manager) => {
      "worklet";
      scheduleOnRN(forward, "down", event.changedTouches);
      manager.activate();
    })
    .onTouchesMove((event) => {
      "worklet";
      scheduleOnRN(forward, "move", event.changedTouches);
    })
    .onTouchesUp((event, manager) => {
      "worklet";
      leave("up", event, manager);
    })
    .onTouchesCancelled((event, manager) => {
      "worklet";
      leave("cancel", event, manager);
    });
}

export function usePageGesture(router: TouchRouter): ManualGesture {
  return useMemo(() => createGesture(router), [router]);
}
