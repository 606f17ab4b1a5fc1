import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";
import { clearSystemNotification, showSystemNotification } from "@/core/notifications/system-notifications";
import { openBanner, wordBanner, type Worded } from "@/core/notifications/wording";
import { bannerDismissed, selectBanner } from "@/store/banner";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

const shownForMs = 7000;

export interface Banner extends Worded {
  open(): void;
  dismiss(): void;
}

const ignoreFailure = (): false => false;

/** What to announce inside the app. In the background the system announces it instead, where it is allowed to. */
export function useBanner(): Banner | null {
  useTranslation();
  const dispatch = useAppDispatch();
  const announcements = useAppSelector(selectBanner);
  const worded = useAppSelector((state) => wordBanner(state, announcements), shallowEqual);
  const inForeground = useAppSelector((state) => state.connection.inForeground);
  const [isWithSystem, setWithSystem] = useState(false);
  const { title, body } = worded ?? {};

  const dismiss = (): void => void dispatch(bannerDismissed());

  function open(): void {
    dismiss();
    openBanner(announcements);
  }

  const handToSystem = useEffectEvent((words: { title: string; body?: string }) =>
    showSystemNotification({ ...words, onOpen: open }).catch(ignoreFailure),
  );

  useEffect(() => {
    if (inForeground || !title) return;
    const showing = handToSystem({ title, body });
    void showing.then(setWithSystem);
    // Also when its message is deleted or read elsewhere, and when the member signs out.
    return () => void showing.then(clearSystemNotification).catch(ignoreFailure);
  }, [inForeground, title, body]);

  useEffect(() => {
    if (!inForeground || (!title && !isWithSystem)) return;
    // What the system has shown is not shown again.
    const timer = setTimeout(
      () => {
        dispatch(bannerDismissed());
        setWithSystem(false);
      },
      isWithSystem ? 0 : shownForMs,
    );
    return () => clearTimeout(timer);
  }, [dispatch, inForeground, isWithSystem, title, announcements.length]);

  return worded && !isWithSystem ? { ...worded, open, dismiss } : null;
}
