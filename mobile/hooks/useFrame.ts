import type { ServerFrame } from "@business-messaging/contract";
import { addListener } from "@reduxjs/toolkit";
import { useEffect, useEffectEvent } from "react";
import { frameReceived } from "@/store/events";
import { useAppDispatch } from "@/store/hooks";

/** Hears the socket's frames of one type while the component is mounted. */
export function useFrame<Type extends ServerFrame["type"]>(
  type: Type,
  handle: (frame: Extract<ServerFrame, { type: Type }>) => void,
): void {
  const dispatch = useAppDispatch();
  const onFrame = useEffectEvent((frame: ServerFrame) => {
    if (frame.type === type) handle(frame as Extract<ServerFrame, { type: Type }>);
  });
  useEffect(
    () => dispatch(addListener({ actionCreator: frameReceived, effect: ({ payload }) => onFrame(payload) })),
    [dispatch],
  );
}
