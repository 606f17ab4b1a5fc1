import { Component, type ReactNode } from "react";
import { EmptyState } from "@/components/ui";
import { i18n } from "@/core/i18n";

/** Keeps a fault in one screen from blanking the whole app. */
export class CrashBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <EmptyState
        icon="warning-outline"
        title={i18n.t("crashed.title")}
        hint={i18n.t("crashed.hint")}
        action={{ label: i18n.t("actions.retry"), onPress: () => this.setState({ hasCrashed: false }) }}
      />
    );
  }
}
