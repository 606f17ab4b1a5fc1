import type { AppNotification, Page } from "@business-messaging/contract";
import { useEffect, useRef } from "react";
import { notificationsApi } from "@/services/notifications";
import { useAppDispatch } from "@/store/hooks";
import { useFrame } from "./useFrame";

const burstMs = 200;

interface NotificationList {
  data?: { pages: Page<AppNotification>[] };
  isFetching: boolean;
}

/** Reads the list behind the bell again whenever a frame may have changed it. */
export function useLiveNotifications(query: NotificationList): void {
  const dispatch = useAppDispatch();
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  function refetchSoon(): void {
    timer.current ??= setTimeout(() => {
      timer.current = undefined;
      dispatch(notificationsApi.util.invalidateTags(["Notification"]));
    }, burstMs);
  }

  useFrame("notification.new", refetchSoon);
  useFrame("notification.cleared", refetchSoon);
  useFrame("message.updated", ({ message }) => {
    const isListed = query.data?.pages.some(({ items }) =>
      items.some(({ messageId }) => messageId === message.id),
    );
    if (isListed || query.isFetching) refetchSoon();
  });
  useEffect(() => () => clearTimeout(timer.current), []);
}
