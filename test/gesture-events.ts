import { act } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { PointerType, State } from "react-native-gesture-handler";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import type { Point } from "@/geometry/point";

// Sends the events of the native recognizers one at a time. fireGestureHandler always sends a complete gesture, so it
// cannot interleave two gestures or stop during one.

const TOUCHES_DOWN_EVENT_TYPE = 1;

async function emitEvent(eventName: string, testId: string, payload: object) {
  const { handlerTag, config } = getByGestureTestId(testId);
  if (config.enabled === false) return;
  await act(async () => {
    DeviceEventEmitter.emit(eventName, { handlerTag, numberOfPointers: 1, pointerType: PointerType.TOUCH, ...payload });
    await jest.advanceTimersByTimeAsync(1);
  });
}

type StateName = keyof typeof State;

/** Sends the transition between each two consecutive `states`. */
export async function emitStateChanges(testId: string, states: StateName[], payload: object) {
  for (const [index, state] of states.slice(1).entries()) {
    const transition = { oldState: State[states[index]], state: State[state] };
    await emitEvent("onGestureHandlerStateChange", testId, { ...transition, ...payload });
  }
}

export function emitUpdate(testId: string, payload: object) {
  return emitEvent("onGestureHandlerEvent", testId, { state: State.ACTIVE, ...payload });
}

export function emitTouchesDown(testId: string, allTouches: Point[]) {
  return emitEvent("onGestureHandlerEvent", testId, { eventType: TOUCHES_DOWN_EVENT_TYPE, allTouches });
}
